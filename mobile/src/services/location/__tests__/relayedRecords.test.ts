import { DAY_MS } from '@qafila/domain';

import { openAccountDatabase } from '../../../db/accountDatabase';
import { createTestDevice } from '../../../test-utils/createTestDevice';
import {
  deleteExpiredLocations,
  deleteFormerMemberLocations,
  readHelpEvents,
  readLastPings,
} from '../../local/locationStore';
import { storeRelayedHelpEvent, storeRelayedPing } from '../relayedRecords';

const at = '2026-01-08T10:00:00.000Z';
const pilgrim = { userId: 'pilgrim', fullName: 'Aisha Demir', role: 'pilgrim' };
const ping = { id: 'ping', tourId: 'tour', lat: 21.42, lng: 39.82, accuracyM: 10, at };
const raise = {
  id: 'raise',
  tourId: 'tour',
  requesterId: 'pilgrim',
  alertId: 'alert',
  type: 'raise',
  at,
  position: null,
};

async function createReceiver(userId) {
  const { services } = await createTestDevice();
  return { userId, database: openAccountDatabase(services.sqlite, userId) };
}

it('does not move a pin back for a late ping', async () => {
  const receiver = await createReceiver('guide');
  storeRelayedPing(receiver, 'pilgrim', ping);

  storeRelayedPing(receiver, 'pilgrim', { ...ping, id: 'late', at: '2026-01-08T12:59:00+03:00' });

  expect(readLastPings(receiver.database, 'tour')).toEqual([{ ...ping, userId: 'pilgrim', via: 'bluetooth' }]);
});

it('ignores an alert that is raised in another member’s name', async () => {
  const receiver = await createReceiver('guide');

  storeRelayedHelpEvent(receiver, { ...pilgrim, userId: 'other' }, raise);

  expect(readHelpEvents(receiver.database)).toEqual([]);
});

it('ignores an echo of the user’s own alert', async () => {
  const receiver = await createReceiver('pilgrim');

  storeRelayedHelpEvent(receiver, pilgrim, raise);

  expect(readHelpEvents(receiver.database)).toEqual([]);
});

it.each([
  ['keeps the records of an active tour', (database) => deleteExpiredLocations(database, ['tour'], new Date(at)), 1],
  ['deletes the records of an inactive tour', (database) => deleteExpiredLocations(database, [], new Date(at)), 0],
  [
    'deletes records after 7 days',
    (database) => deleteExpiredLocations(database, ['tour'], new Date(Date.parse(at) + 8 * DAY_MS)),
    0,
  ],
  ['deletes the records of a former member', (database) => deleteFormerMemberLocations(database, 'tour', ['guide']), 0],
])('%s', async (_title, deleteRecords, expectedCount) => {
  const receiver = await createReceiver('guide');
  storeRelayedPing(receiver, 'pilgrim', ping);
  storeRelayedHelpEvent(receiver, pilgrim, raise);

  deleteRecords(receiver.database);

  expect(readLastPings(receiver.database, 'tour')).toHaveLength(expectedCount);
  expect(readHelpEvents(receiver.database)).toHaveLength(expectedCount);
});
