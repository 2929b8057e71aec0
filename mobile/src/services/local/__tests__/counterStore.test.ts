import { createTestDatabase } from '../../../test-utils/createTestDatabase';
import {
  continueToSai,
  decrementCount,
  incrementCount,
  listFinishedSessions,
  readCount,
  resetCount,
} from '../counterStore';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Taps every five minutes from `startHour`. */
function countLaps(kind, lapCount, startHour = 10) {
  for (let index = 0; index < lapCount; index++) {
    incrementCount(database, kind, new Date(Date.UTC(2027, 0, 8, startHour, index * 5)));
  }
}

it('records the times of the first and the seventh tap', () => {
  countLaps('tawaf', 7);

  expect(listFinishedSessions(database)).toMatchObject([
    { kind: 'tawaf', count: 7, startedAt: '2027-01-08T10:00:00.000Z', finishedAt: '2027-01-08T10:30:00.000Z' },
  ]);
});

it('ignores a tap after the seventh', () => {
  countLaps('tawaf', 7);
  const expectedSessions = listFinishedSessions(database);

  countLaps('tawaf', 1, 11);

  expect(listFinishedSessions(database)).toEqual(expectedSessions);
  expect(readCount(database, 'tawaf')).toBe(7);
});

it('counts each kind separately', () => {
  countLaps('tawaf', 2);
  countLaps('sai', 5);

  expect([readCount(database, 'tawaf'), readCount(database, 'sai')]).toEqual([2, 5]);
});

it('reopens a finished count on undo', () => {
  countLaps('tawaf', 7);

  expect(decrementCount(database, 'tawaf')).toBe(6);
  expect(listFinishedSessions(database)).toEqual([]);
});

it('does not take the start time from an undone first tap', () => {
  countLaps('tawaf', 1, 6);
  decrementCount(database, 'tawaf');

  countLaps('tawaf', 7, 10);

  expect(listFinishedSessions(database)[0].startedAt).toBe('2027-01-08T10:00:00.000Z');
});

it('keeps a finished count in the history after a reset, out of reach of undo', () => {
  countLaps('tawaf', 7);

  resetCount(database, 'tawaf');

  expect(decrementCount(database, 'tawaf')).toBe(0);
  expect(listFinishedSessions(database)).toHaveLength(1);
});

it("clears the sa'i of an earlier umrah when a new tawaf leads on", () => {
  countLaps('sai', 7, 8);
  countLaps('tawaf', 7, 10);

  continueToSai(database);

  expect(readCount(database, 'sai')).toBe(0);
});

it("keeps a sa'i in progress when the tawaf leads on again", () => {
  countLaps('tawaf', 7, 8);
  countLaps('sai', 3, 10);

  continueToSai(database);

  expect(readCount(database, 'sai')).toBe(3);
});
