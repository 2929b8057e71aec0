import { createSinglePage, documentSchema, requiredReasonSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { idParams, tourParams, type ApiApp } from '../../plugins/validation';

import { reviewDocument } from './reviewDocument';
import { getDocuments, submitDocument } from './service';

export function registerDocumentRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/tours/:tourId/documents', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getDocuments(context, actor, params.tourId)),
  );

  app.post(
    '/tours/:tourId/documents',
    { schema: { params: tourParams, body: documentSchema } },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await submitDocument(context, actor, params.tourId, body)),
  );

  app.post('/documents/:id/approve', { schema: { params: idParams } }, ({ actor, params }) =>
    reviewDocument(context, actor, params.id, { status: 'approved', reviewNote: null }),
  );

  app.post(
    '/documents/:id/reject',
    { schema: { params: idParams, body: requiredReasonSchema } },
    ({ actor, params, body }) =>
      reviewDocument(context, actor, params.id, { status: 'rejected', reviewNote: body.reason }),
  );
}
