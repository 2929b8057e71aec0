import { tourFilterSchema } from '@qafila/domain';

import { getTourFilterOptions } from './queries';
import { getTourPage } from './service';
import type { ServerContext } from '../../context';
import type { ApiApp } from '../../plugins/validation';
import { getToday } from '../tours/service';

export function registerTourListRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/tours', { schema: { querystring: tourFilterSchema } }, ({ query }) => getTourPage(context, query));

  app.get('/tours/filters', () => getTourFilterOptions(context.pool, getToday(context)));
}
