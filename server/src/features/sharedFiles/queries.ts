import type { SharedFile } from '@qafila/domain';

import { queryOptionalRow, queryRow, queryRows, type DatabaseClient } from '../../db/query';
import type { RecordOwner } from '../documents/access';

const SHARED_FILE_COLUMNS = `shared_files.id, shared_files.tour_id AS "tourId", traveller_id AS "travellerId", kind,
  title, file_key AS "fileKey", mime, byte_count AS "byteCount", created_at AS "createdAt"`;

/** Omits the personal files of cancelled parties. */
const FROM_CURRENT_FILES = `FROM shared_files LEFT JOIN tour_travellers ON tour_travellers.id = traveller_id
  WHERE (traveller_id IS NULL OR tour_travellers.id IS NOT NULL)`;

/** Returns the group's files, and those of the party of `accountHolderId` or, when it is null, of every party. */
export function listSharedFiles(
  client: DatabaseClient,
  tourId: string,
  accountHolderId: string | null,
): Promise<SharedFile[]> {
  return queryRows(
    client,
    `SELECT ${SHARED_FILE_COLUMNS} ${FROM_CURRENT_FILES}
       AND shared_files.tour_id = $1 AND ($2::uuid IS NULL OR traveller_id IS NULL OR user_id = $2)
     ORDER BY created_at DESC, account_holder_name, seat_index, shared_files.id`,
    [tourId, accountHolderId],
  );
}

export function listSharedFileOwners(client: DatabaseClient, fileKey: string): Promise<RecordOwner[]> {
  return queryRows(
    client,
    `SELECT DISTINCT shared_files.tour_id AS "tourId", user_id AS "userId" ${FROM_CURRENT_FILES} AND file_key = $1`,
    [fileKey],
  );
}

export function insertSharedFile(
  client: DatabaseClient,
  { tourId, travellerId, kind, title, fileKey, mime, byteCount }: Omit<SharedFile, 'id' | 'createdAt'>,
  now: Date,
): Promise<SharedFile> {
  return queryRow(
    client,
    `INSERT INTO shared_files (tour_id, traveller_id, kind, title, file_key, mime, byte_count, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING ${SHARED_FILE_COLUMNS}`,
    [tourId, travellerId, kind, title, fileKey, mime, byteCount, now],
  );
}

export function deleteSharedFile(client: DatabaseClient, tourId: string, id: string): Promise<SharedFile | undefined> {
  return queryOptionalRow(
    client,
    `DELETE FROM shared_files WHERE tour_id = $1 AND id = $2 RETURNING ${SHARED_FILE_COLUMNS}`,
    [tourId, id],
  );
}
