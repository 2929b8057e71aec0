import { transportLegSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourItemParams, tourParams, type ApiApp } from '../../plugins/validation';
import { deleteContentItem } from '../content/service';

import { addLeg, editLeg } from './service';

export function registerLegRoutes(app: ApiApp, context: ServerContext): void {
  app.post(
    '/tours/:tourId/legs',
    { schema: { params: tourParams, body: transportLegSchema } },
    async ({ actor, params, body }, reply) => reply.code(201).send(await addLeg(context, actor, params.tourId, body)),
  );

  app.put(
    '/tours/:tourId/legs/:itemId',
    { schema: { params: tourItemParams, body: transportLegSchema } },
    ({ actor, params, body }) => editLeg(context, actor, params, body),
  );

  app.delete(
    '/tours/:tourId/legs/:itemId',
    { schema: { params: tourItemParams } },
    async ({ actor, params }, reply) => {
      await deleteContentItem(context, actor, 'transport_legs', params);
      return reply.code(204).send();
    },
  );
}
