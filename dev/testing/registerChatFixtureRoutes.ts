import type { Message, MessageInput } from '@qafila/domain';
import type { Server } from '@qafila/server/src/app';
import { storeMessage } from '@qafila/server/src/features/messages/storeMessage';

/** Lets the seed and the tests send a message without a socket. */
export function registerChatFixtureRoutes({ app, context }: Server): void {
  app.post<{ Body: { senderId: string; input: MessageInput; via: Message['via'] } }>('/fixtures/messages', ({ body }) =>
    storeMessage(context, body.senderId, body.input, body.via),
  );
}
