import type { ServerContext } from '../../context';
import { createBatchLoader } from '../../db/batching';
import { tourParams, type ApiApp } from '../../plugins/validation';
import { findTourAccesses, type TourAccessKey } from '../membership/queries';
import { assertAccessPermission } from '../membership/service';

import { createContentCache } from './createContentCache';

function formatEtag(revision: number): string {
  return `"${revision}"`;
}

export function registerContentRoutes(app: ApiApp, { pool }: ServerContext): void {
  const contentCache = createContentCache(pool);
  const loadTourAccess = createBatchLoader((keys: readonly TourAccessKey[]) => findTourAccesses(pool, keys));

  app.get(
    '/tours/:tourId/content',
    { schema: { params: tourParams }, compress: false },
    async ({ actor, params, headers }, reply) => {
      const accessKey = { tourId: params.tourId, userId: actor.userId };
      const access = await loadTourAccess(accessKey);
      assertAccessPermission(access, accessKey, 'readContent');

      const { revision } = access;
      if (headers['if-none-match']?.includes(formatEtag(revision))) {
        return reply.code(304).header('etag', formatEtag(revision)).send();
      }

      const content = await contentCache.getContent(params.tourId, revision);
      reply
        .type('application/json; charset=utf-8')
        .headers({ etag: formatEtag(content.revision), vary: 'accept-encoding' });
      return headers['accept-encoding']?.includes('gzip')
        ? reply.header('content-encoding', 'gzip').send(content.gzipBody)
        : reply.send(content.body);
    },
  );
}
