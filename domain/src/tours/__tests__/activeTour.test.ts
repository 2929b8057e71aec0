import { afterEach, describe, expect, it, vi } from 'vitest';

import { getDayNumber, getTourClock, getTourUtcOffset, isInActiveWindow } from '../activeTour';

const tour = { startDate: '2027-03-10', endDate: '2027-03-23' };
const legTimes = [
  { departAt: '2027-03-10T08:00:00+07:00', arriveAt: '2027-03-10T13:30:00+03:00' },
  { departAt: '2027-03-23T06:00:00+03:00', arriveAt: '2027-03-23T20:00:00+07:00' },
];

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2027-03-06', false],
  ['2027-03-07', true],
  ['2027-03-24', true],
  ['2027-03-25', false],
])('isInActiveWindow on %s is %s', (today, expected) => {
  expect(isInActiveWindow(tour, today)).toBe(expected);
});

it.each([
  ['before the first leg', '2027-03-09T00:00:00Z', 420],
  ['during the first leg', '2027-03-10T05:00:00Z', 420],
  ['after the first leg', '2027-03-10T10:30:00Z', 180],
  ['after the return', '2027-03-23T13:00:00Z', 420],
])("uses the group's UTC offset %s", (_description, now, expectedOffset) => {
  expect(getTourUtcOffset(legTimes, new Date(now), 0)).toBe(expectedOffset);
});

it("uses the device's time zone for a tour without legs", () => {
  vi.stubEnv('TZ', 'Asia/Jakarta');

  expect(getTourClock({ ...tour, legTimes: [] }, new Date('2027-03-12T10:00:00Z')).time).toBe('17:00');
});

describe.each(['Asia/Jakarta', 'America/Los_Angeles'])('under TZ=%s', (timeZone) => {
  it.each([
    ['2027-03-12T20:59:00Z', { date: '2027-03-12', time: '23:59', dayNumber: 3 }],
    ['2027-03-12T21:00:00Z', { date: '2027-03-13', time: '00:00', dayNumber: 4 }],
  ])('reads the Saudi wall clock at %s', (now, expectedClock) => {
    vi.stubEnv('TZ', timeZone);

    expect(getTourClock({ ...tour, legTimes }, new Date(now))).toEqual(expectedClock);
  });

  it('counts whole days across a daylight saving change', () => {
    vi.stubEnv('TZ', timeZone);

    expect(getDayNumber(tour, '2027-03-15')).toBe(6);
  });
});
