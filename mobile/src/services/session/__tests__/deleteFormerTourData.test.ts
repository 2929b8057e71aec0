import { createTestServices } from '../../../test-utils/createTestServices';
import { buildConversation, buildMessage } from '../../../test-utils/factories';
import { getQueuedImageName } from '../../chat/imageMessageKind';
import { enqueueImageMessage, enqueueTextMessage } from '../../chat/unsentMessages';
import { insertAnnouncementReceipt } from '../../local/announcementReceiptStore';
import { readDraftText, storeConversations, writeDraftText } from '../../local/conversationStore';
import { storeServerMessages } from '../../local/messageStore';
import { insertRollCall } from '../../local/rollCallStore';
import { createSession } from '../createSession';
import { deleteFormerTourData } from '../deleteFormerTourData';

/** Stores one record of each kind, with the tour's id as its own. */
async function storeTourRecords(session, fileSystem, tourId) {
  const { database } = session;
  const message = { id: tourId, conversationId: tourId, text: 'Salam', sentAt: '2027-01-08T10:00:00.000Z' };

  storeConversations(database, [buildConversation({ id: tourId, tourId })]);
  storeServerMessages(session, [buildMessage(1, message)]);
  enqueueTextMessage(session, tourId, message);
  await enqueueImageMessage(session, tourId, message, fileSystem.createCacheFile('photo.jpg', Buffer.from('photo')));
  insertRollCall(database, { id: tourId, tourId, title: 'Bus to Uhud', startedAt: message.sentAt });
  insertAnnouncementReceipt(database, { id: tourId, tourId });
}

async function createSessionWithTours(tourIds) {
  const services = await createTestServices();
  const session = createSession(services, 'user', jest.fn());
  for (const tourId of tourIds) await storeTourRecords(session, services.fileSystem, tourId);
  return session;
}

it.each([
  ['conversations', 'id'],
  ['messages', 'id'],
  ['outbox', 'id'],
  ['roll_calls', 'id'],
  ['announcement_receipts', 'announcement_id'],
])("keeps only a current tour's rows in %s", async (table, idColumn) => {
  const session = await createSessionWithTours(['current', 'former']);

  deleteFormerTourData(session, ['current']);

  expect(session.database.queryRows(`SELECT DISTINCT ${idColumn} AS id FROM ${table}`)).toEqual([{ id: 'current' }]);
});

it("deletes the queued image of a former tour's message", async () => {
  const session = await createSessionWithTours(['current', 'former']);

  deleteFormerTourData(session, ['current']);

  expect(session.files.findFile('outbox', getQueuedImageName('former'))).toBeNull();
  expect(session.files.findFile('outbox', getQueuedImageName('current'))).not.toBeNull();
});

it("ignores the draft that a former tour's thread saves when it closes", async () => {
  const session = await createSessionWithTours(['former']);
  deleteFormerTourData(session, []);

  writeDraftText(session.database, 'former', 'From which door');

  expect(readDraftText(session.database, 'former')).toBe('');
});
