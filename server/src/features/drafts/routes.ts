import type { ServerContext } from '../../context';
import { tourParams, type ApiApp } from '../../plugins/validation';

import { deleteDraft, duplicateTour } from './service';

export function registerDraftRoutes(app: ApiApp, context: ServerContext): void {
  const schema = { params: tourParams };

  app.post('/tours/:tourId/duplicate', { schema }, async ({ actor, params, body }, reply) =>
    reply.code(201).send(await duplicateTour(context, actor, params.tourId, body)),
  );

  app.delete('/tours/:tourId', { schema }, async ({ actor, params }, reply) => {
    await deleteDraft(context, actor, params.tourId);
    return reply.code(204).send();
  });
}
