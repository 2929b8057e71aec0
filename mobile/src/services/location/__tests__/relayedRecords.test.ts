import { createTestDatabase } from '../../../test-utils/createTestDatabase';
import { buildHelpEventInput } from '../../../test-utils/factories';
import { readHelpEvents, readLastPings } from '../../local/locationStore';
import { storeRelayedHelpEvent, storeRelayedPing } from '../relayedRecords';

const at = '2026-01-08T10:00:00.000Z';
const pilgrim = { userId: 'pilgrim', fullName: 'Aisha Demir', role: 'pilgrim' };
const ping = { id: 'ping', tourId: 'tour', lat: 21.42, lng: 39.82, accuracyM: 10, at };
const raise = buildHelpEventInput();

async function createReceiver(userId) {
  return { userId, database: await createTestDatabase() };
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
