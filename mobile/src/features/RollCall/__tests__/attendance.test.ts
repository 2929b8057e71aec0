import { countAttendance } from '../countAttendance';
import { groupMissingFirst } from '../groupMissingFirst';

const PARTIES = [
  { userId: 'a', travellers: [{ id: 'a0' }, { id: 'a1' }] },
  { userId: 'b', travellers: [{ id: 'b0' }, { id: 'b1' }] },
];

it('puts the missing travellers of a partly present party before everyone present', () => {
  const groups = groupMissingFirst(PARTIES, new Set(['a0', 'a1', 'b0']));

  expect(groups.map(({ travellers }) => travellers.map(({ id }) => id))).toEqual([['b1'], ['a0', 'a1'], ['b0']]);
});

it('does not count a present traveller who has left the roster', () => {
  expect(countAttendance(PARTIES, new Set(['a0', 'cancelled']))).toEqual({
    presentCount: 1,
    missingCount: 3,
    totalCount: 4,
  });
});
