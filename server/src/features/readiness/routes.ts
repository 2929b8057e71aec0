import { createEnumField, createObjectSchema, createSinglePage, LOCALES } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourParams, type ApiApp } from '../../plugins/validation';

import { getManifest, getReadiness } from './service';

const manifestQuery = createObjectSchema({ locale: createEnumField(LOCALES).default('en') });

export function registerReadinessRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/tours/:tourId/readiness', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getReadiness(context, actor, params.tourId)),
  );

  app.get(
    '/tours/:tourId/manifest',
    { schema: { params: tourParams, querystring: manifestQuery } },
    async ({ actor, params, query }, reply) => {
      const manifest = await getManifest(context, actor, params.tourId, query.locale);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="manifest.csv"')
        .send(manifest);
    },
  );
}
