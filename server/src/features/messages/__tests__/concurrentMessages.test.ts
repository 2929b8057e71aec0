import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createChatTour, getMessageInput, setUpTestServer } from '../../../test-utils';
import { storeMessage } from '../storeMessage';

const server = setUpTestServer();

function buildMessage({ group, pilgrim }, text) {
  const input = getMessageInput(group, { text, sentAt: new Date().toISOString() });
  return { ...input, senderId: pilgrim.id, senderRole: 'pilgrim', via: 'internet' };
}

it('numbers the concurrent messages of each conversation in their order of arrival', async () => {
  const [first, second] = [await createChatTour(server), await createChatTour(server)];
  const messages = [buildMessage(first, 'A'), buildMessage(second, 'B'), buildMessage(first, 'C')];

  expect(await Promise.all(messages.map(server.context.batchedQueries.insertMessage))).toMatchObject([
    { text: 'A', conversationId: first.group.id, sequence: 1 },
    { text: 'B', conversationId: second.group.id, sequence: 1 },
    { text: 'C', conversationId: first.group.id, sequence: 2 },
  ]);
});

it('stores the other messages of a batch that holds a duplicate id, without a gap', async () => {
  const chatTour = await createChatTour(server);
  const duplicate = buildMessage(chatTour, 'A');
  await server.context.batchedQueries.insertMessage(duplicate);

  const results = await Promise.allSettled(
    [duplicate, buildMessage(chatTour, 'B')].map(server.context.batchedQueries.insertMessage),
  );

  expect(results).toMatchObject([{ reason: { constraint: 'messages_pkey' } }, { value: { text: 'B', sequence: 2 } }]);
});

it("stores the other messages of a batch, in order, when one sender's account has just been deleted", async () => {
  const chatTour = await createChatTour(server);
  const [first, second, third] = ['A', 'B', 'C'].map((text) => buildMessage(chatTour, text));
  const messages = [first, { ...second, senderId: randomUUID() }, third];

  expect(await Promise.allSettled(messages.map(server.context.batchedQueries.insertMessage))).toMatchObject([
    { value: { text: 'A', sequence: 1 } },
    { reason: { constraint: 'messages_sender_id_fkey' } },
    { value: { text: 'C', sequence: 2 } },
  ]);
});

it('authorises each sender of concurrent messages', async () => {
  const { group, pilgrim } = await createChatTour(server);
  const { pilgrim: nonMember } = await createChatTour(server);

  const results = await Promise.allSettled(
    [nonMember, pilgrim].map(({ id }) => storeMessage(server.context, id, getMessageInput(group), 'internet')),
  );

  expect(results).toMatchObject([{ reason: { code: 'NOT_FOUND' } }, { value: { senderId: pilgrim.id } }]);
});
