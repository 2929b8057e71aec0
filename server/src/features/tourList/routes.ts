import { tourFilterSchema, type TourFilter } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { createBatchLoader } from '../../db/batching';
import type { ApiApp } from '../../plugins/validation';
import { getToday } from '../tours/service';

import { getTourFilterOptions } from './queries';
import { getTourPage } from './service';

export function registerTourListRoutes(app: ApiApp, context: ServerContext): void {
  // A page does not depend on the caller, so concurrent requests with the same filter share one query.
  const loadTourPage = createBatchLoader((filters: readonly TourFilter[]) =>
    Promise.all(filters.map((filter) => getTourPage(context, filter))),
  );

  app.get('/tours', { schema: { querystring: tourFilterSchema } }, ({ query }) => loadTourPage(query));

  app.get('/tours/filters', () => getTourFilterOptions(context.pool, getToday(context)));
}
