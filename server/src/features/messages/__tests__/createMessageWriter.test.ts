import { expect, it } from 'vitest';

import { createChatTour, getMessageInput, setUpTestServer } from '../../../test-utils';

const server = setUpTestServer();

function buildMessage({ group, pilgrim }, text) {
  const input = getMessageInput(group, { text, sentAt: new Date().toISOString() });
  return { ...input, senderId: pilgrim.id, senderRole: 'pilgrim', via: 'internet' };
}

it('numbers the concurrent messages of each conversation in their order of arrival', async () => {
  const [first, second] = [await createChatTour(server), await createChatTour(server)];
  const messages = [buildMessage(first, 'A'), buildMessage(second, 'B'), buildMessage(first, 'C')];

  expect(await Promise.all(messages.map(server.context.writeMessage))).toMatchObject([
    { text: 'A', conversationId: first.group.id, sequence: 1 },
    { text: 'B', conversationId: second.group.id, sequence: 1 },
    { text: 'C', conversationId: first.group.id, sequence: 2 },
  ]);
});

it('stores the other messages of a batch that holds a duplicate id, without a gap', async () => {
  const chatTour = await createChatTour(server);
  const duplicate = buildMessage(chatTour, 'A');
  await server.context.writeMessage(duplicate);

  const results = await Promise.allSettled([duplicate, buildMessage(chatTour, 'B')].map(server.context.writeMessage));

  expect(results).toMatchObject([{ reason: { constraint: 'messages_pkey' } }, { value: { text: 'B', sequence: 2 } }]);
});
