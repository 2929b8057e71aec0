import type { AnnouncementReceipt, ReceiptSummary } from '@qafila/domain';

import { queryRows, type DatabaseClient } from '../../db/query';

/**
 * Returns the new receipts. It skips duplicates, deleted announcements, and those of a tour in which `userId`
 * has no approved request. The row lock keeps a concurrent deletion from violating the foreign key.
 */
export function insertReceipts(
  client: DatabaseClient,
  userId: string,
  announcementIds: string[],
): Promise<AnnouncementReceipt[]> {
  return queryRows(
    client,
    `WITH received_announcements AS (
       SELECT id, tour_id FROM announcements
       WHERE id = ANY($2) AND tour_id IN (SELECT tour_id FROM join_requests WHERE user_id = $1 AND status = 'approved')
       FOR KEY SHARE
     ), inserted_receipts AS (
       INSERT INTO announcement_receipts (announcement_id, user_id) SELECT id, $1 FROM received_announcements
       ON CONFLICT DO NOTHING
       RETURNING announcement_id, user_id
     )
     SELECT tour_id AS "tourId", announcement_id AS "announcementId", user_id AS "userId"
     FROM inserted_receipts JOIN received_announcements ON id = announcement_id`,
    [userId, announcementIds],
  );
}

export function listReceiptSummaries(client: DatabaseClient, tourId: string): Promise<ReceiptSummary[]> {
  return queryRows(
    client,
    `WITH recipients AS (SELECT user_id FROM join_requests WHERE tour_id = $1 AND status = 'approved')
     SELECT id AS "announcementId", (SELECT count(*)::integer FROM recipients) AS "recipientCount",
       ARRAY(
         SELECT user_id FROM recipients
         EXCEPT SELECT user_id FROM announcement_receipts WHERE announcement_id = announcements.id
       ) AS "unseenUserIds"
     FROM announcements WHERE tour_id = $1
     ORDER BY created_at DESC`,
    [tourId],
  );
}
