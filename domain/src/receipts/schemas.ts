import { createArrayField, createObjectSchema, createUuidField } from '../input';

export const MAX_RECEIPT_BATCH_SIZE = 100;

export const receiptBatchSchema = createObjectSchema({
  announcementIds: createArrayField(createUuidField(), MAX_RECEIPT_BATCH_SIZE),
});
