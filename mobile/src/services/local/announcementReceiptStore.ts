import type { Announcement } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';

export const RECEIPTS_TOPIC = 'announcement_receipts';

export function readSeenAnnouncementIds(database: AccountDatabase): Set<string> {
  const rows = database.queryRows<{ id: string }>('SELECT announcement_id AS id FROM announcement_receipts');
  return new Set(rows.map(({ id }) => id));
}

export function insertAnnouncementReceipt(database: AccountDatabase, { id, tourId }: Announcement): void {
  const rowCount = database.executeStatement(
    'INSERT OR IGNORE INTO announcement_receipts (announcement_id, tour_id) VALUES (?, ?)',
    [id, tourId],
  );
  if (rowCount > 0) database.notifyChange(RECEIPTS_TOPIC);
}
