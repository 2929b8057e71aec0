import { createSinglePage, joinRequestSchema, optionalReasonSchema, requiredReasonSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { idParams, tourParams, type ApiApp } from '../../plugins/validation';

import { decideJoinRequest } from './decideJoinRequest';
import { createJoinRequest, getOwnRequests, getReceivedRequests } from './service';

export function registerRequestRoutes(app: ApiApp, context: ServerContext): void {
  const decisionSchema = { params: idParams, body: optionalReasonSchema };
  const rejectionSchema = { params: idParams, body: requiredReasonSchema };

  app.get('/me/requests', async ({ actor }) => createSinglePage(await getOwnRequests(context, actor)));

  app.get('/tours/:tourId/requests', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getReceivedRequests(context, actor, params.tourId)),
  );

  app.post(
    '/tours/:tourId/requests',
    { schema: { params: tourParams, body: joinRequestSchema } },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await createJoinRequest(context, actor, params.tourId, body)),
  );

  app.post('/requests/:id/approve', { schema: decisionSchema }, ({ actor, params, body }) =>
    decideJoinRequest(context, actor, params.id, { status: 'approved', reason: body.reason }),
  );

  app.post('/requests/:id/reject', { schema: rejectionSchema }, ({ actor, params, body }) =>
    decideJoinRequest(context, actor, params.id, { status: 'rejected', reason: body.reason }),
  );

  app.post('/requests/:id/waitlist', { schema: decisionSchema }, ({ actor, params, body }) =>
    decideJoinRequest(context, actor, params.id, { status: 'waitlisted', reason: body.reason }),
  );

  app.post('/requests/:id/cancel', { schema: decisionSchema }, ({ actor, params, body }) =>
    decideJoinRequest(context, actor, params.id, { status: 'cancelled', reason: body.reason }),
  );
}
