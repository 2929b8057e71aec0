import { createSinglePage, pingBatchSchema, pingSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourParams, type ApiApp } from '../../plugins/validation';

import { getVisibleLocations, getVisibleMembers, storePing, storePingBatch } from './service';

/** High enough for a phone that uploads the queue of two days at once. */
const PINGS_PER_MINUTE = 3000;

export function registerLocationRoutes(app: ApiApp, context: ServerContext): void {
  const rateLimiter = context.createRateLimiter('Pings', PINGS_PER_MINUTE, 60);

  context.realtime.registerEvent('ping:send', {
    schema: pingSchema,
    rateLimiter,
    handleEvent: (actor, ping) => storePing(context, actor.userId, ping, 'internet'),
  });

  app.post(
    '/tours/:tourId/pings',
    { schema: { params: tourParams, body: pingBatchSchema } },
    async ({ actor, params: { tourId }, body: { pings } }) => {
      await rateLimiter.consume(actor.userId, pings.length);
      await storePingBatch(context, actor.userId, { tourId, pings }, 'internet');
      return { pingCount: pings.length };
    },
  );

  app.get('/tours/:tourId/locations', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getVisibleLocations(context, actor, params.tourId)),
  );

  app.get('/tours/:tourId/members', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getVisibleMembers(context, actor, params.tourId)),
  );
}
