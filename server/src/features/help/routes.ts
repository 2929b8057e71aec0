import { createSinglePage, helpEventSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourParams, type ApiApp } from '../../plugins/validation';

import { getVisibleHelpEvents, storeHelpEvent } from './service';

const HELP_EVENTS_PER_MINUTE = 30;

export function registerHelpRoutes(app: ApiApp, context: ServerContext): void {
  const rateLimiter = context.createRateLimiter('Help events', HELP_EVENTS_PER_MINUTE, 60);

  context.realtime.registerEvent('help:send', {
    schema: helpEventSchema,
    rateLimiter,
    handleEvent: (actor, input) => storeHelpEvent(context, actor.userId, input, 'internet'),
  });

  app.post('/help-events', { schema: { body: helpEventSchema } }, async ({ actor, body }) => {
    await rateLimiter.consume(actor.userId);
    return storeHelpEvent(context, actor.userId, body, 'internet');
  });

  app.get('/tours/:tourId/help-events', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getVisibleHelpEvents(context, actor, params.tourId)),
  );
}
