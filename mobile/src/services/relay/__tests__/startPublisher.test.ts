import { randomBytes, randomUUID } from 'node:crypto';

import { buildPing } from '@qafila/dev/testing';
import { DAY_MS, decodeEnvelope, encodeEnvelope, openRecord } from '@qafila/domain';

import { createTestServices } from '../../../test-utils/createTestServices';
import { createObservable } from '../../../utils/createObservable';
import { TEXT_MESSAGE_KIND } from '../../chat/textMessageKind';
import { PING_KIND } from '../../location/pingKind';
import { updateOutboxErrorCode } from '../../outbox/outboxStore';
import { createSession } from '../../session/createSession';
import { listForwardableEnvelopes } from '../envelopeStore';
import { startPublisher } from '../startPublisher';

const AUDIENCE_KEY = '22'.repeat(32);
const [tourId, userId, conversationId] = [randomUUID(), randomUUID(), randomUUID()];

async function setUpPublisher(role, connectionStatus) {
  const services = await createTestServices();
  const status = createObservable(connectionStatus);
  const session = { ...createSession(services, userId, jest.fn()), realtime: { status } };
  const ownDevice = { id: randomUUID(), userId, role, isAssignedStaff: role !== 'pilgrim' };
  const audiences = ['tour', `member:${userId}`, `conversation:${conversationId}`];
  const audienceKeys = { 1: Object.fromEntries(audiences.map((audience) => [audience, AUDIENCE_KEY])) };
  startPublisher(session, {
    signingKey: '11'.repeat(32),
    getKeys: () => ({ tourId, ownDevice, keyVersion: 1, audienceKeys }),
    generateRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
  });

  function enqueuePayload(kind, payload) {
    session.outbox.enqueueRecord(kind, { id: payload.id, tourId, payload });
    return payload.id;
  }
  const listEnvelopes = () => listForwardableEnvelopes(session.database, tourId);
  const getRecordId = (envelope) =>
    openRecord(decodeEnvelope(encodeEnvelope({ ...envelope, hopCount: 1 })), ownDevice, AUDIENCE_KEY).payload.id;

  return {
    ...session,
    listEnvelopes,
    listOfferedIds: () => listEnvelopes().map(getRecordId),
    enqueuePing: () => enqueuePayload(PING_KIND, buildPing({ id: tourId })),
    enqueueMessage: ({ text = 'Salam', sentAt = new Date().toISOString() } = {}) =>
      enqueuePayload(TEXT_MESSAGE_KIND, { id: randomUUID(), conversationId, text, sentAt }),
  };
}

it("offers a pilgrim's queued message only once the connection is lost", async () => {
  const { realtime, enqueueMessage, listOfferedIds } = await setUpPublisher('pilgrim', 'connected');
  const messageId = enqueueMessage();
  expect(listOfferedIds()).toEqual([]);

  realtime.status.setValue('unreachable');

  expect(listOfferedIds()).toEqual([messageId]);
});

it("offers an online guide's message but not the ping", async () => {
  const { enqueueMessage, enqueuePing, listOfferedIds } = await setUpPublisher('guide', 'connected');

  const messageId = enqueueMessage();
  enqueuePing();

  expect(listOfferedIds()).toEqual([messageId]);
});

it('seals a record once', async () => {
  const { realtime, enqueueMessage, listEnvelopes } = await setUpPublisher('pilgrim', 'offline');
  enqueueMessage();
  const [expectedEnvelope] = listEnvelopes();

  realtime.status.setValue('unreachable');

  expect(listEnvelopes()).toEqual([expectedEnvelope]);
});

it('offers only the newest ping', async () => {
  const { enqueuePing, listOfferedIds } = await setUpPublisher('pilgrim', 'offline');

  enqueuePing();
  const newestPingId = enqueuePing();

  expect(listOfferedIds()).toEqual([newestPingId]);
});

it.each([
  ['over 500 characters', { text: 'a'.repeat(501) }],
  ['older than 24 hours', { sentAt: new Date(Date.now() - DAY_MS).toISOString() }],
])('does not offer a message %s', async (_, fields) => {
  const { enqueueMessage, listEnvelopes } = await setUpPublisher('pilgrim', 'offline');

  enqueueMessage(fields);

  expect(listEnvelopes()).toEqual([]);
});

it.each(['pilgrim', 'guide'])("withdraws a %s's discarded ping", async (role) => {
  const { outbox, enqueuePing, listOfferedIds } = await setUpPublisher(role, 'offline');

  outbox.discardRecords(PING_KIND, [enqueuePing()]);

  expect(listOfferedIds()).toEqual([]);
});

it("withdraws a guide's message that the server has refused", async () => {
  const { database, enqueueMessage, listOfferedIds } = await setUpPublisher('guide', 'connected');

  updateOutboxErrorCode(database, TEXT_MESSAGE_KIND, [enqueueMessage()], 'FORBIDDEN');

  expect(listOfferedIds()).toEqual([]);
});
