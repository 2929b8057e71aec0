import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createApprovedPilgrim,
  createChatTour,
  createJoinRequest,
  createPilgrim,
  getDirectConversation,
  getMessageInput,
  listMessages,
  sendMessage,
  setUpTestServer,
} from '../../../test-utils';
import { MESSAGES_PER_MINUTE } from '../routes';
import { storeMessage } from '../storeMessage';

const server = setUpTestServer();

describe('message:send', () => {
  it('acknowledges with the stored message and broadcasts it to the group', async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const guideClient = await connectSocket(server, guide);

    const { data } = await sendMessage(server, pilgrim, group, { text: `<b>مرحبا</b> '; -- 🕋` });

    expect(data).toMatchObject({ text: `<b>مرحبا</b> '; -- 🕋`, senderName: 'Aisha Demir', via: 'internet' });
    expect(await listMessages(guide, group)).toEqual([data]);
    expect(await guideClient.getReceivedEvents('message:new')).toEqual([data]);
  });

  it('numbers concurrent messages without a gap, although each is sent twice', async () => {
    const { pilgrim, group } = await createChatTour(server);
    const { socket } = await connectSocket(server, pilgrim);
    const inputs = Array.from({ length: 20 }, () => getMessageInput(group)).flatMap((input) => [input, input]);

    const acknowledgements = await Promise.all(inputs.map((input) => socket.emitWithAck('message:send', input)));

    expect(acknowledgements.filter(({ ok }) => !ok)).toEqual([]);
    const sequences = (await listMessages(pilgrim, group)).map(({ sequence }) => sequence);
    expect(sequences).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
  });

  it('returns the stored message for a repeated id, without a second broadcast', async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const guideClient = await connectSocket(server, guide);
    const storedMessage = await storeMessage(server.context, pilgrim.id, getMessageInput(group), 'bluetooth');

    const { data } = await sendMessage(server, pilgrim, group, { id: storedMessage.id, text: 'Changed' });

    expect(data).toEqual(storedMessage);
    expect(await guideClient.getReceivedEvents('message:new')).toHaveLength(1);
  });

  it("refuses another sender's id", async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const { data } = await sendMessage(server, guide, group);

    const { error } = await sendMessage(server, pilgrim, group, { id: data.id });

    expect(error.code).toBe('FORBIDDEN');
  });

  it('keeps the time at which a queued message was written', async () => {
    const { pilgrim, group } = await createChatTour(server);

    const { data } = await sendMessage(server, pilgrim, group, { sentAt: '2025-03-01T10:00:00.123+03:00' });

    expect(data.sentAt).toBe('2025-03-01T07:00:00.123Z');
  });

  it('clamps a future time to the time of receipt', async () => {
    const { pilgrim, group } = await createChatTour(server);

    const { data } = await sendMessage(server, pilgrim, group, { sentAt: '2099-01-01T00:00:00Z' });

    expect(Date.parse(data.sentAt)).toBeLessThanOrEqual(Date.now());
  });

  it.each([
    ['blank text', { text: ' \n' }, { text: { code: 'required' } }],
    ['4,001 characters', { text: 'a'.repeat(4001) }, { text: { code: 'tooLong', limit: 4000 } }],
    ['a NUL character', { text: 'a\0' }, { text: { code: 'invalidCharacters' } }],
    ['an id that is no UUID', { id: '1' }, { id: { code: 'invalid' } }],
    ['the year 0', { sentAt: '0000-01-01T00:00:00Z' }, { sentAt: { code: 'invalidDate' } }],
  ])('refuses %s', async (_title, fields, expectedIssues) => {
    const { error } = await sendMessage(server, await createPilgrim(server), { id: randomUUID() }, fields);

    expect(error.fields).toEqual(expectedIssues);
  });

  it("limits a user's rate across sockets, without limiting other users", async () => {
    const { guide, pilgrim, group } = await createChatTour(server);
    const { socket } = await connectSocket(server, pilgrim);
    await Promise.all(Array.from({ length: MESSAGES_PER_MINUTE }, () => socket.emitWithAck('message:send', {})));

    expect((await sendMessage(server, pilgrim, group)).error.code).toBe('RATE_LIMITED');
    expect((await sendMessage(server, guide, group)).ok).toBe(true);
  });
});

describe('membership on an open socket', () => {
  it('delivers group messages from approval on', async () => {
    const { admin, tour, guide, group } = await createChatTour(server);
    const applicant = await createPilgrim(server);
    const request = await createJoinRequest(applicant, tour);
    const client = await connectSocket(server, applicant);
    await sendMessage(server, guide, group, { text: 'Before' });

    await admin.post(`/requests/${request.id}/approve`);
    await sendMessage(server, guide, group, { text: 'After' });

    expect(await client.getReceivedEvents('message:new')).toMatchObject([{ text: 'After' }]);
  });

  it('delivers no message to a removed pilgrim', async () => {
    const { admin, guide, pilgrim, group } = await createChatTour(server);
    const client = await connectSocket(server, pilgrim);
    await admin.post(`/requests/${pilgrim.request.id}/cancel`);

    await sendMessage(server, guide, group);

    expect(await client.getReceivedEvents('message:new')).toEqual([]);
  });

  it('refuses a message from a removed pilgrim', async () => {
    const { admin, pilgrim, group } = await createChatTour(server);
    const { socket } = await connectSocket(server, pilgrim);

    await admin.post(`/requests/${pilgrim.request.id}/cancel`);

    expect((await socket.emitWithAck('message:send', getMessageInput(group))).error.code).toBe('NOT_FOUND');
  });

  it('refuses a direct message to a removed pilgrim', async () => {
    const { admin, tour, guide, pilgrim } = await createChatTour(server);
    const direct = await getDirectConversation(guide, tour, pilgrim);

    await admin.post(`/requests/${pilgrim.request.id}/cancel`);

    expect((await sendMessage(server, guide, direct)).error.code).toBe('FORBIDDEN');
  });

  it('delivers a direct message to its two users only', async () => {
    const { admin, tour, guide, pilgrim } = await createChatTour(server);
    const users = [pilgrim, guide, admin, await createApprovedPilgrim(admin, tour)];
    const clients = await Promise.all(users.map((user) => connectSocket(server, user)));

    await sendMessage(server, pilgrim, await getDirectConversation(pilgrim, tour, guide));

    const events = await Promise.all(clients.map((client) => client.getReceivedEvents('message:new')));
    expect(events.map(({ length }) => length)).toEqual([1, 1, 0, 0]);
  });
});
