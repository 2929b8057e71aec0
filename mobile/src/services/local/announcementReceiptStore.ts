import type { Announcement } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';

export function readSeenAnnouncementIds(database: AccountDatabase): Set<string> {
  const rows = database.queryRows<{ id: string }>('SELECT announcement_id AS id FROM announcement_receipts');
  return new Set(rows.map(({ id }) => id));
}

export function hasAnnouncementReceipt(database: AccountDatabase, announcementId: string): boolean {
  return (
    database.queryRows('SELECT 1 FROM announcement_receipts WHERE announcement_id = ?', [announcementId]).length > 0
  );
}

export function insertAnnouncementReceipt(
  database: AccountDatabase,
  { id, tourId }: Pick<Announcement, 'id' | 'tourId'>,
): void {
  const sql = 'INSERT OR IGNORE INTO announcement_receipts (announcement_id, tour_id) VALUES (?, ?)';
  database.executeStatement(sql, [id, tourId]);
}

export function deleteAnnouncementReceiptsExcept(database: AccountDatabase, keptTourIds: string[]): void {
  const sql = 'DELETE FROM announcement_receipts WHERE tour_id NOT IN (SELECT value FROM json_each(?))';
  database.executeStatement(sql, [JSON.stringify(keptTourIds)]);
}
