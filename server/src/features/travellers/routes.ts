import { companionSchema, createSinglePage } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { idParams, tourParams, type ApiApp } from '../../plugins/validation';

import { getTravellers, renameCompanion } from './service';

export function registerTravellerRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/tours/:tourId/travellers', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getTravellers(context, actor, params.tourId)),
  );

  app.patch('/travellers/:id', { schema: { params: idParams, body: companionSchema } }, ({ actor, params, body }) =>
    renameCompanion(context, actor, params.id, body),
  );
}
