import { ritualSchema } from '@qafila/domain';

import { addRitual, editRitual } from './service';
import type { ServerContext } from '../../context';
import { tourItemParams, tourParams, type ApiApp } from '../../plugins/validation';
import { deleteContentItem } from '../content/service';

export function registerRitualRoutes(app: ApiApp, context: ServerContext): void {
  app.post(
    '/tours/:tourId/rituals',
    { schema: { params: tourParams, body: ritualSchema } },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await addRitual(context, actor, params.tourId, body)),
  );

  app.put(
    '/tours/:tourId/rituals/:itemId',
    { schema: { params: tourItemParams, body: ritualSchema } },
    ({ actor, params, body }) => editRitual(context, actor, params, body),
  );

  app.delete(
    '/tours/:tourId/rituals/:itemId',
    { schema: { params: tourItemParams } },
    async ({ actor, params }, reply) => {
      await deleteContentItem(context, actor, 'rituals', params);
      return reply.code(204).send();
    },
  );
}
