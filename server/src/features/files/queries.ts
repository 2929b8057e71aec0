import type { FileMimeType, UploadedFile } from '@qafila/domain';

import { executeStatement, queryOptionalRow, type DatabaseClient } from '../../db/query';

export interface FileRecord extends UploadedFile {
  uploaderId: string | null;
  wasAttached: boolean;
}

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
  return queryOptionalRow(
    client,
    `SELECT key, mime_type AS "mimeType", uploader_id AS "uploaderId", was_attached AS "wasAttached"
     FROM files WHERE key = $1`,
    [key],
  );
}

/** Returns undefined unless `uploaderId` uploaded the file. */
export function markFileAttached(
  client: DatabaseClient,
  key: string,
  uploaderId: string,
): Promise<{ mimeType: FileMimeType } | undefined> {
  return queryOptionalRow(
    client,
    `UPDATE files SET was_attached = true, unreferenced_since = NULL
     WHERE key = $1 AND uploader_id = $2
     RETURNING mime_type AS "mimeType"`,
    [key, uploaderId],
  );
}
