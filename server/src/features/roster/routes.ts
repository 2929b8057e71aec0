import { createObjectSchema, createSinglePage, createUuidField, roomSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourParams, type ApiApp } from '../../plugins/validation';

import { getOwnRooms, getRoster, setRoom } from './service';

const roomParams = createObjectSchema({
  tourId: createUuidField(),
  userId: createUuidField(),
  hotelId: createUuidField(),
});

export function registerRosterRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/tours/:tourId/roster', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getRoster(context, actor, params.tourId)),
  );

  app.put(
    '/tours/:tourId/roster/:userId/rooms/:hotelId',
    { schema: { params: roomParams, body: roomSchema } },
    async ({ actor, params, body }, reply) => {
      await setRoom(context, actor, params, body);
      return reply.code(204).send();
    },
  );

  app.get('/me/tours/:tourId/rooms', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getOwnRooms(context, actor, params.tourId)),
  );
}
