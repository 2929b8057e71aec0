import { MINUTE_MS } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { executeStatement, queryRows } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';

import { FILE_HOLDERS } from './fileHolders';

const UNREFERENCED_LIFETIME_MS = 24 * 60 * MINUTE_MS;

const IS_UNREFERENCED = FILE_HOLDERS.map(
  ({ table, keyColumn }) => `NOT EXISTS (SELECT FROM ${table} WHERE ${table}.${keyColumn} = files.key)`,
).join(' AND ');

/** Deletes those of `keys` that no record holds, with their bytes. Call it after the commit that released them. */
export async function deleteUnreferencedFiles({ pool, fileStorage }: ServerContext, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await runInTransaction(pool, async (client) => {
    // Waits for any attachFile in progress, so that the next statement sees its record.
    await executeStatement(client, 'SELECT FROM files WHERE key = ANY($1) ORDER BY key FOR UPDATE', [keys]);
    const deletedFiles = await queryRows<{ key: string }>(
      client,
      `DELETE FROM files WHERE key = ANY($1) AND ${IS_UNREFERENCED} RETURNING key`,
      [keys],
    );
    // The bytes are deleted before the commit: after a failure the rows remain, and the purge job tries again.
    for (const { key } of deletedFiles) await fileStorage.deleteFile(key);
  });
}

/** Deletes the files that no record has held for 24 hours. */
export async function purgeUnreferencedFiles(context: ServerContext): Promise<void> {
  const now = context.getCurrentTime();
  await executeStatement(
    context.pool,
    `UPDATE files SET unreferenced_since = $1 WHERE unreferenced_since IS NULL AND ${IS_UNREFERENCED}`,
    [now],
  );
  const expiredFiles = await queryRows<{ key: string }>(
    context.pool,
    'SELECT key FROM files WHERE unreferenced_since <= $1',
    [new Date(now.getTime() - UNREFERENCED_LIFETIME_MS)],
  );
  const expiredKeys = expiredFiles.map(({ key }) => key);
  await deleteUnreferencedFiles(context, expiredKeys);
}
