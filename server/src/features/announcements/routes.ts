import { announcementSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourItemParams, tourParams, type ApiApp } from '../../plugins/validation';
import { deleteContentItem } from '../content/service';

import { addAnnouncement, editAnnouncement } from './service';

export function registerAnnouncementRoutes(app: ApiApp, context: ServerContext): void {
  app.post(
    '/tours/:tourId/announcements',
    { schema: { params: tourParams, body: announcementSchema } },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await addAnnouncement(context, actor, params.tourId, body)),
  );

  app.put(
    '/tours/:tourId/announcements/:itemId',
    { schema: { params: tourItemParams, body: announcementSchema } },
    ({ actor, params, body }) => editAnnouncement(context, actor, params, body),
  );

  app.delete(
    '/tours/:tourId/announcements/:itemId',
    { schema: { params: tourItemParams } },
    async ({ actor, params }, reply) => {
      await deleteContentItem(context, actor, 'announcements', params);
      return reply.code(204).send();
    },
  );
}
