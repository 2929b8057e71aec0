import { programmeItemSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourItemParams, tourParams, type ApiApp } from '../../plugins/validation';
import { deleteContentItem } from '../content/service';

import { addProgrammeItem, editProgrammeItem } from './service';

export function registerProgrammeRoutes(app: ApiApp, context: ServerContext): void {
  app.post(
    '/tours/:tourId/programme',
    { schema: { params: tourParams, body: programmeItemSchema } },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await addProgrammeItem(context, actor, params.tourId, body)),
  );

  app.put(
    '/tours/:tourId/programme/:itemId',
    { schema: { params: tourItemParams, body: programmeItemSchema } },
    ({ actor, params, body }) => editProgrammeItem(context, actor, params, body),
  );

  app.delete(
    '/tours/:tourId/programme/:itemId',
    { schema: { params: tourItemParams } },
    async ({ actor, params }, reply) => {
      await deleteContentItem(context, actor, 'programme_items', params);
      return reply.code(204).send();
    },
  );
}
