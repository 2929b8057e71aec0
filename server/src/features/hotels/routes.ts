import { hotelSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourItemParams, tourParams, type ApiApp } from '../../plugins/validation';
import { deleteContentItem } from '../content/service';

import { addHotel, editHotel } from './service';

export function registerHotelRoutes(app: ApiApp, context: ServerContext): void {
  app.post(
    '/tours/:tourId/hotels',
    { schema: { params: tourParams, body: hotelSchema } },
    async ({ actor, params, body }, reply) => reply.code(201).send(await addHotel(context, actor, params.tourId, body)),
  );

  app.put(
    '/tours/:tourId/hotels/:itemId',
    { schema: { params: tourItemParams, body: hotelSchema } },
    ({ actor, params, body }) => editHotel(context, actor, params, body),
  );

  app.delete(
    '/tours/:tourId/hotels/:itemId',
    { schema: { params: tourItemParams } },
    async ({ actor, params }, reply) => {
      await deleteContentItem(context, actor, 'hotels', params);
      return reply.code(204).send();
    },
  );
}
