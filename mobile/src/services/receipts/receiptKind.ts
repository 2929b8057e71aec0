import { MAX_RECEIPT_BATCH_SIZE } from '@qafila/domain';

import { uploadReceipts } from '../api/receipts';
import { OUTBOX_PRIORITIES, type OutboxKind } from '../outbox/OutboxKind';

/** A record's id is the announcement's. The upload channel keeps a slow request from delaying a help alert. */
export const RECEIPT_KIND: OutboxKind<null> = {
  name: 'announcementReceipt',
  channel: 'upload',
  priority: OUTBOX_PRIORITIES.receipt,
  batchSize: MAX_RECEIPT_BATCH_SIZE,
  keepsFailedRecords: false,
  async sendBatch({ http }, records) {
    const announcementIds = records.map(({ id }) => id);
    await uploadReceipts(http, announcementIds);
  },
};
