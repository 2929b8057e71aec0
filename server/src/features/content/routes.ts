import { createContentCache } from './createContentCache';
import type { ServerContext } from '../../context';
import { tourParams, type ApiApp } from '../../plugins/validation';
import { assertTourPermission } from '../membership/service';

function formatEtag(revision: number): string {
  return `"${revision}"`;
}

export function registerContentRoutes(app: ApiApp, { pool }: ServerContext): void {
  const contentCache = createContentCache(pool);

  app.get(
    '/tours/:tourId/content',
    { schema: { params: tourParams }, compress: false },
    async ({ actor, params, headers }, reply) => {
      const { revision } = await assertTourPermission(pool, actor, params.tourId, 'readContent');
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
