import { tourFilterSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { getToday } from '../../getToday';
import type { ApiApp } from '../../plugins/validation';

import { getTourFilterOptions } from './queries';
import { createTourPageLoader } from './service';

export function registerTourListRoutes(app: ApiApp, context: ServerContext): void {
  const loadTourPage = createTourPageLoader(context);

  app.get('/tours', { schema: { querystring: tourFilterSchema } }, ({ query }) => loadTourPage(query));

  app.get('/tours/filters', () => getTourFilterOptions(context.pool, getToday(context)));
}
