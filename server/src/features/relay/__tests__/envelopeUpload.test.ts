import { randomBytes } from 'node:crypto';

import { DAY_MS, MINUTE_MS, NONCE_BYTES, sealRecord } from '@qafila/domain';
import { expect, it } from 'vitest';

import {
  buildHelpRaise,
  buildPing,
  connectSocket,
  createPilgrim,
  createTravellingGroup,
  getDirectConversation,
  getGroupConversation,
  listMessages,
  sendMessage,
  setUpTestServer,
} from '../../../test-utils';
import { RELAYED_RECORDS_PER_MINUTE } from '../createEnvelopeProcessor';

import { buildMessageRecord, fetchRelayKeys, registerRelayDevice, uploadEnvelopes } from './relayFixtures';

const server = setUpTestServer();

/** `pilgrim` is the offline sender, and `otherPilgrim` uploads. */
async function createRelayTour() {
  const group = await createTravellingGroup(server);
  const device = await registerRelayDevice(group.pilgrim, group.tour);
  const conversation = await getGroupConversation(group.pilgrim, group.tour);
  return {
    ...group,
    device,
    conversation,
    sealMessage: (fields) => device.sealRecord(buildMessageRecord(conversation, fields)),
    uploadBatch: (envelopes, hopCount) => uploadEnvelopes(group.otherPilgrim, group.tour, envelopes, hopCount),
  };
}

it('stores a message under its sender, marked bluetooth', async () => {
  const { pilgrim, conversation, sealMessage, uploadBatch } = await createRelayTour();

  expect(await uploadBatch([sealMessage()])).toEqual(['stored']);

  expect(await listMessages(pilgrim, conversation)).toMatchObject([{ senderId: pilgrim.id, via: 'bluetooth' }]);
});

it.each([
  ['ping', 'ping:new', ({ tour }) => buildPing(tour)],
  ['alert', 'help:new', ({ tour, pilgrim }) => buildHelpRaise(tour, pilgrim)],
])('emits a relayed %s once when it is uploaded twice in parallel', async (kind, eventName, buildPayload) => {
  const relayTour = await createRelayTour();
  const { getReceivedEvents } = await connectSocket(server, relayTour.leader);
  const payload = buildPayload(relayTour);
  const envelope = relayTour.device.sealRecord({ kind, payload });

  await Promise.all([relayTour.uploadBatch([envelope]), relayTour.uploadBatch([envelope])]);

  expect(await getReceivedEvents(eventName)).toMatchObject([{ id: payload.id, via: 'bluetooth' }]);
});

it('keeps the internet copy when it arrived first', async () => {
  const { pilgrim, conversation, sealMessage, uploadBatch } = await createRelayTour();
  const { data: message } = await sendMessage(server, pilgrim, conversation);

  await uploadBatch([sealMessage({ id: message.id })]);

  expect(await listMessages(pilgrim, conversation)).toMatchObject([{ via: 'internet' }]);
});

it('opens an earlier key version from a current member', async () => {
  const { admin, tour, leader, sealMessage, uploadBatch } = await createRelayTour();
  await admin.delete(`/tours/${tour.id}/staff/${leader.id}`);
  await fetchRelayKeys(admin, tour);

  expect(await uploadBatch([sealMessage()])).toEqual(['stored']);
});

it('rejects an envelope whose sender has been removed', async () => {
  const { admin, pilgrim, sealMessage, uploadBatch } = await createRelayTour();
  await admin.post(`/requests/${pilgrim.request.id}/cancel`);

  expect(await uploadBatch([sealMessage()])).toEqual(['rejected']);
});

it('rejects a direct message to staff who have been unassigned, and stores the rest of the batch', async () => {
  const { admin, tour, leader, pilgrim, sealMessage, uploadBatch } = await createRelayTour();
  const direct = await getDirectConversation(pilgrim, tour, leader);
  await admin.delete(`/tours/${tour.id}/staff/${leader.id}`);

  const statuses = await uploadBatch([sealMessage({ conversationId: direct.id }), sealMessage()]);

  expect(statuses).toEqual(['rejected', 'stored']);
});

it("rejects an envelope signed with another member's key", async () => {
  const { tour, otherPilgrim, device, conversation, uploadBatch } = await createRelayTour();
  const { signingKey } = await registerRelayDevice(otherPilgrim, tour);
  const secrets = { signingKey, nonce: randomBytes(NONCE_BYTES) };

  expect(await uploadBatch([sealRecord(buildMessageRecord(conversation), device.keys, secrets)])).toEqual(['rejected']);
});

it('rejects an envelope older than 24 hours', async () => {
  const { sealMessage, uploadBatch } = await createRelayTour();
  const sentAt = new Date(Date.now() - DAY_MS - MINUTE_MS).toISOString();

  expect(await uploadBatch([sealMessage({ sentAt })])).toEqual(['rejected']);
});

it('rejects a fourth hop', async () => {
  const { sealMessage, uploadBatch } = await createRelayTour();

  expect(await uploadBatch([sealMessage()], 4)).toEqual(['rejected']);
});

it("defers a sender's records above the rate limit", async () => {
  const { sealMessage, uploadBatch } = await createRelayTour();
  for (let index = 0; index < RELAYED_RECORDS_PER_MINUTE; index += 1) await uploadBatch([sealMessage()]);

  expect(await uploadBatch([sealMessage()])).toEqual(['deferred']);
});

it("does not count replays against the sender's rate limit", async () => {
  const { sealMessage, uploadBatch } = await createRelayTour();
  const envelope = sealMessage();
  for (let index = 0; index < RELAYED_RECORDS_PER_MINUTE; index += 1) await uploadBatch([envelope]);

  expect(await uploadBatch([sealMessage()])).toEqual(['stored']);
});

it('returns 403 when the uploader is not a member', async () => {
  const { tour } = await createTravellingGroup(server);
  const nonMember = await createPilgrim(server);

  expect((await nonMember.post('/relay/envelopes', { tourId: tour.id, envelopes: ['00'] })).statusCode).toBe(403);
});

it.each([
  ['text that is not hex', ['xy']],
  ['an odd number of digits', ['abc']],
  ['an oversized envelope', ['00'.repeat(3073)]],
  ['more than 20 envelopes', Array(21).fill('00')],
  ['a value that is not a list', { length: 1 }],
])('returns 400 for %s', async (_, envelopes) => {
  const pilgrim = await createPilgrim(server);

  expect((await pilgrim.post('/relay/envelopes', { tourId: pilgrim.id, envelopes })).statusCode).toBe(400);
});
