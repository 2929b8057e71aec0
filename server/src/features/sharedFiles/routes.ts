import { createSinglePage, sharedFileSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourItemParams, tourParams, type ApiApp } from '../../plugins/validation';

import { createSharedFile, getSharedFiles, removeSharedFile } from './service';

export function registerSharedFileRoutes(app: ApiApp, context: ServerContext): void {
  app.get('/tours/:tourId/shared-files', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getSharedFiles(context, actor, params.tourId)),
  );

  app.post(
    '/tours/:tourId/shared-files',
    { schema: { params: tourParams, body: sharedFileSchema } },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await createSharedFile(context, actor, params.tourId, body)),
  );

  app.delete(
    '/tours/:tourId/shared-files/:itemId',
    { schema: { params: tourItemParams } },
    async ({ actor, params }, reply) => {
      await removeSharedFile(context, actor, params);
      return reply.code(204).send();
    },
  );
}
