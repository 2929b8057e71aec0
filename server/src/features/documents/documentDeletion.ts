import { addCalendarDays, DOCUMENT_RETENTION_DAY_COUNT } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { queryRows, type DatabaseClient } from '../../db/query';
import { getToday } from '../../getToday';
import { deleteUnreferencedFiles } from '../files/fileDeletion';

/**
 * Deletes the identity documents and personal files of the parties that match `partyCondition`, cancelled ones
 * included, and returns their file keys. `partyCondition` is constant SQL that reads `value` as $1.
 */
async function deletePartyRecords(client: DatabaseClient, partyCondition: string, value: string): Promise<string[]> {
  const rows = await queryRows<{ key: string }>(
    client,
    `WITH party AS (
       SELECT travellers.id FROM travellers
       JOIN join_requests ON join_requests.id = request_id
       JOIN tours ON tours.id = tour_id
       WHERE ${partyCondition}
     ), deleted_documents AS (
       DELETE FROM identity_documents WHERE traveller_id IN (SELECT id FROM party) RETURNING image_key AS key
     ), deleted_files AS (
       DELETE FROM shared_files WHERE traveller_id IN (SELECT id FROM party) RETURNING file_key AS key
     )
     SELECT key FROM deleted_documents UNION SELECT key FROM deleted_files`,
    [value],
  );
  return rows.map(({ key }) => key);
}

/** Returns the keys to pass to deleteUnreferencedFiles after the commit. */
export function deleteAccountDocuments(client: DatabaseClient, userId: string): Promise<string[]> {
  return deletePartyRecords(client, 'user_id = $1', userId);
}

export async function purgeExpiredDocuments(context: ServerContext): Promise<void> {
  const latestEndDate = addCalendarDays(getToday(context), -DOCUMENT_RETENTION_DAY_COUNT);
  await deleteUnreferencedFiles(context, await deletePartyRecords(context.pool, 'end_date <= $1', latestEndDate));
}
