import { createSinglePage, ritualPositionSchema, ritualSchema, starterRitualsSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourItemParams, tourParams, type ApiApp } from '../../plugins/validation';
import { deleteContentItem } from '../content/service';

import { addRitual, addStarterRituals, editRitual, moveRitual } from './service';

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

  app.post(
    '/tours/:tourId/rituals/starter',
    { schema: { params: tourParams, body: starterRitualsSchema } },
    async ({ actor, params, body }) =>
      createSinglePage(await addStarterRituals(context, actor, params.tourId, body.locale)),
  );

  app.put(
    '/tours/:tourId/rituals/:itemId/position',
    { schema: { params: tourItemParams, body: ritualPositionSchema } },
    async ({ actor, params, body }, reply) => {
      await moveRitual(context, actor, params, body.position);
      return reply.code(204).send();
    },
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
