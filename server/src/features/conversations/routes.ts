import { conversationListSchema, createSinglePage, directConversationSchema, readMarkerSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { idParams, tourParams, type ApiApp } from '../../plugins/validation';

import { getOrCreateDirectConversation, listChatContacts, listConversations, markConversationRead } from './service';

export function registerConversationRoutes(app: ApiApp, context: ServerContext): void {
  app.get(
    '/tours/:tourId/conversations',
    { schema: { params: tourParams, querystring: conversationListSchema } },
    async ({ actor, params, query }) =>
      createSinglePage(await listConversations(context, actor, params.tourId, query.scope)),
  );

  app.post(
    '/tours/:tourId/conversations',
    { schema: { params: tourParams, body: directConversationSchema } },
    ({ actor, params, body }) => getOrCreateDirectConversation(context, actor, params.tourId, body.userId),
  );

  app.get('/tours/:tourId/chat-contacts', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await listChatContacts(context, actor, params.tourId)),
  );

  app.put(
    '/conversations/:id/read-marker',
    { schema: { params: idParams, body: readMarkerSchema } },
    async ({ actor, params, body }, reply) => {
      await markConversationRead(context, actor, params.id, body.sequence);
      return reply.code(204).send();
    },
  );
}
