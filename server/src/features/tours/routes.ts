import { createSinglePage } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { sendWithEtag } from '../../plugins/sendWithEtag';
import { tourParams, type ApiApp } from '../../plugins/validation';

import { createTour, getMemberTours, getTourDetail, setTourStatus, updateTour } from './service';

export function registerTourRoutes(app: ApiApp, context: ServerContext): void {
  const schema = { params: tourParams };

  app.get('/me/tours', async ({ actor }, reply) =>
    sendWithEtag(reply, createSinglePage(await getMemberTours(context, actor))),
  );

  app.post('/tours', async ({ actor, body }, reply) => reply.code(201).send(await createTour(context, actor, body)));

  app.get('/tours/:tourId', { schema }, ({ actor, params }) => getTourDetail(context, actor, params.tourId));

  app.patch('/tours/:tourId', { schema }, ({ actor, params, body }) => updateTour(context, actor, params.tourId, body));

  app.post('/tours/:tourId/publish', { schema }, ({ actor, params }) =>
    setTourStatus(context, actor, params.tourId, 'published'),
  );

  app.post('/tours/:tourId/close', { schema }, ({ actor, params }) =>
    setTourStatus(context, actor, params.tourId, 'closed'),
  );
}
