import { messagePageSchema, messageSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { idParams, type ApiApp } from '../../plugins/validation';

import { deleteMessage, getMessagePage } from './service';
import { storeMessage } from './storeMessage';

/** High enough for a phone that flushes a day's queue at once. */
export const MESSAGES_PER_MINUTE = 300;

export function registerMessageRoutes(app: ApiApp, context: ServerContext): void {
  context.realtime.registerEvent('message:send', {
    schema: messageSchema,
    rateLimiter: context.createRateLimiter('Messages', MESSAGES_PER_MINUTE, 60),
    handleEvent: (actor, input) => storeMessage(context, actor.userId, input, 'internet'),
  });

  app.get(
    '/conversations/:id/messages',
    { schema: { params: idParams, querystring: messagePageSchema } },
    ({ actor, params, query }) => getMessagePage(context, actor, params.id, query),
  );

  app.delete('/messages/:id', { schema: { params: idParams } }, async ({ actor, params }, reply) => {
    await deleteMessage(context, actor, params.id);
    return reply.code(204).send();
  });
}
