import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';

import { getTourContent } from './queries';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;

const compressBody = promisify(gzip);

interface SerializedContent {
  revision: number;
  body: Buffer;
  gzipBody: Buffer;
}

export interface ContentCache {
  /** Returns the content at `revision` or later. */
  getContent: (tourId: string, revision: number) => Promise<SerializedContent>;
}

/** Needs no invalidation: every change increments the revision, which is part of the key. */
export function createContentCache(pool: Pool): ContentCache {
  const cache = new LRUCache<string, SerializedContent, string>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body, gzipBody }) => body.length + gzipBody.length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, { context: tourId }) {
      const content = await getTourContent(pool, tourId);
      const body = Buffer.from(JSON.stringify(content));
      return { revision: content.revision, body, gzipBody: await compressBody(body) };
    },
  });
  return { getContent: (tourId, revision) => cache.forceFetch(`${tourId}:${revision}`, { context: tourId }) };
}
