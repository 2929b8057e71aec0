import type { UploadedFile } from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRows, type DatabaseClient } from '../../db/query';

export interface FileRecord extends UploadedFile {
  uploaderId: string | null;
  wasAttached: boolean;
}

const SELECT_FILE = `SELECT key, mime_type AS "mimeType", uploader_id AS "uploaderId", was_attached AS "wasAttached"
  FROM files WHERE key = $1`;

export async function insertFile(
  client: DatabaseClient,
  file: UploadedFile & { uploaderId: string; uploadedAt: Date },
): Promise<void> {
  await executeStatement(
    client,
    'INSERT INTO files (key, uploader_id, mime_type, unreferenced_since) VALUES ($1, $2, $3, $4)',
    [file.key, file.uploaderId, file.mimeType, file.uploadedAt],
  );
}

export function findFile(client: DatabaseClient, key: string): Promise<FileRecord | undefined> {
  return queryOptionalRow(client, SELECT_FILE, [key]);
}

/** The lock prevents the file's deletion until the transaction ends. */
export function lockFile(client: DatabaseClient, key: string): Promise<FileRecord | undefined> {
  return queryOptionalRow(client, `${SELECT_FILE} FOR NO KEY UPDATE`, [key]);
}

export async function listUnattachedKeys(client: DatabaseClient, uploaderId: string): Promise<string[]> {
  const sql = 'SELECT key FROM files WHERE uploader_id = $1 AND NOT was_attached';
  return (await queryRows<{ key: string }>(client, sql, [uploaderId])).map(({ key }) => key);
}

export async function markFileAttached(client: DatabaseClient, key: string): Promise<void> {
  await executeStatement(client, 'UPDATE files SET was_attached = true, unreferenced_since = NULL WHERE key = $1', [
    key,
  ]);
}
