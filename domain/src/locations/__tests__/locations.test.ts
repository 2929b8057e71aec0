import { describe, expect, it } from 'vitest';

import { canSendHelpEvent, getDistanceM, getOpenHelpAlerts, isPositionStale } from '..';

describe('isPositionStale', () => {
  it.each([
    ['10:15:00', false],
    ['10:15:01', true],
  ])('at %s, a position from 10:00 is stale: %s', (time, expected) => {
    expect(isPositionStale({ at: '2027-01-08T10:00:00Z' }, new Date(`2027-01-08T${time}Z`))).toBe(expected);
  });
});

describe('getDistanceM', () => {
  it('measures 339 km from the Kaaba to the Prophet’s Mosque', () => {
    expect(getDistanceM({ lat: 21.4225, lng: 39.8262 }, { lat: 24.4672, lng: 39.6111 }) / 1000).toBeCloseTo(339, 0);
  });

  it('shortens a degree of longitude with the latitude', () => {
    expect(getDistanceM({ lat: 60, lng: 10 }, { lat: 60, lng: 10.01 })).toBeCloseTo(556, 0);
  });
});

describe('canSendHelpEvent', () => {
  it.each([
    [{ userId: 'requester', role: 'pilgrim' }, ['raise', 'close']],
    [{ userId: 'other', role: 'pilgrim' }, []],
    [{ userId: 'other', role: 'guide' }, ['answer', 'close']],
  ])('lets %o send %o', (sender, expectedTypes) => {
    const allowedTypes = ['raise', 'answer', 'close'].filter((type) =>
      canSendHelpEvent(sender, { type, requesterId: 'requester' }),
    );

    expect(allowedTypes).toEqual(expectedTypes);
  });
});

describe('getOpenHelpAlerts', () => {
  const raise = {
    tourId: 'tour',
    requesterId: 'requester',
    alertId: 'alert',
    type: 'raise',
    at: '2027-01-08T10:00:00Z',
  };

  it('attaches an answer that precedes its raise', () => {
    const answer = { ...raise, type: 'answer', at: '2027-01-08T09:58:00Z' };

    expect(getOpenHelpAlerts([answer, raise])).toEqual([{ raise, answers: [answer] }]);
  });

  it('does not reopen an alert whose raise arrives after its close', () => {
    expect(getOpenHelpAlerts([{ ...raise, type: 'close' }, raise])).toEqual([]);
  });

  it('ignores a close that reuses the alert id under another requester', () => {
    expect(getOpenHelpAlerts([raise, { ...raise, type: 'close', requesterId: 'other' }])).toHaveLength(1);
  });
});
