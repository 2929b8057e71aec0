import { createMessage, createSamplePng, getMessageInput, uploadFile } from '../../test-utils';

import { allowOnly, MEMBERS, STAFF, type Access } from './callers';
import { PERSONAL_DATA } from './createScenario';
import { getTourParams, type Operation } from './Operation';

function listConversationOperations(
  variant: 'groupConversation' | 'directConversation',
  access: Access,
  text: string,
): Operation[] {
  return [
    {
      route: 'EMIT message:send',
      createInput: (scenario) => ({
        body: getMessageInput(scenario[variant], { text, sentAt: new Date().toISOString() }),
      }),
    },
    {
      route: 'GET /conversations/:id/messages',
      createInput: (scenario) => ({ params: { id: scenario[variant].id }, query: { afterSequence: '', cursor: 1000 } }),
    },
    {
      route: 'PUT /conversations/:id/read-marker',
      createInput: (scenario) => ({ params: { id: scenario[variant].id }, body: { sequence: 1 } }),
    },
    {
      route: 'GET /files/:key',
      async createInput(scenario) {
        const imageKey = await uploadFile(scenario.pilgrim, createSamplePng());
        await createMessage(scenario.pilgrim, scenario[variant], { imageKey });
        return { params: { key: imageKey } };
      },
    },
  ].map((operation) => ({ ...operation, variant, access }));
}

export const CHAT_OPERATIONS: Operation[] = [
  {
    route: 'GET /tours/:tourId/conversations',
    access: allowOnly(...MEMBERS),
    createInput: ({ tour }) => ({ params: { tourId: tour.id }, query: { scope: 'all' } }),
  },
  {
    route: 'POST /tours/:tourId/conversations',
    access: allowOnly(...STAFF),
    createInput: ({ tour, pilgrim }) => ({ params: { tourId: tour.id }, body: { userId: pilgrim.id } }),
  },
  { route: 'GET /tours/:tourId/chat-contacts', access: allowOnly(...MEMBERS), createInput: getTourParams },
  ...listConversationOperations('groupConversation', allowOnly(...MEMBERS), 'Salam'),
  ...listConversationOperations('directConversation', allowOnly('pilgrim', 'guide'), PERSONAL_DATA.directMessage),
  {
    route: 'DELETE /messages/:id',
    access: allowOnly(...STAFF),
    createInput: async ({ pilgrim, groupConversation }) => ({
      params: { id: (await createMessage(pilgrim, groupConversation)).id },
    }),
  },
];
