import { ApiError } from '../api/ApiError';
import { isTransientError } from '../api/isTransientError';

import type { AnyOutboxKind, OutboxBatch, OutboxContext } from './OutboxKind';
import { deleteOutboxRecords, readNextBatch, updateOutboxErrorCode } from './outboxStore';

interface PendingBatch {
  kind: AnyOutboxKind;
  records: OutboxBatch<never>;
}

function findNextBatch({ database }: OutboxContext, kinds: AnyOutboxKind[]): PendingBatch | null {
  for (const kind of kinds) {
    const [firstRecord, ...otherRecords] = readNextBatch(database, kind);
    if (firstRecord) return { kind, records: [firstRecord, ...otherRecords] };
  }
  return null;
}

/** Returns false after a transient failure, which leaves the records queued. */
async function settleBatch(context: OutboxContext, { kind, records }: PendingBatch): Promise<boolean> {
  const recordIds = records.map(({ id }) => id);
  try {
    await kind.sendBatch(context, records);
    deleteOutboxRecords(context.database, kind, recordIds);
  } catch (error) {
    if (isTransientError(error)) return false;
    context.reportUnexpectedError(error);
    const errorCode = error instanceof ApiError ? error.code : 'INTERNAL_ERROR';
    if (kind.keepsFailedRecords) updateOutboxErrorCode(context.database, kind, recordIds, errorCode);
    else deleteOutboxRecords(context.database, kind, recordIds);
  }
  return true;
}

/**
 * Sends one batch at a time, and picks the kind again before each, so that a new help alert overtakes a backlog.
 * A transient failure stops its own kind only, which keeps that kind's order. Returns false when one occurred.
 */
export async function sendQueuedRecords(
  context: OutboxContext,
  kinds: AnyOutboxKind[],
  signal?: AbortSignal,
): Promise<boolean> {
  let activeKinds = [...kinds].sort((first, second) => first.priority - second.priority);
  while (!signal?.aborted) {
    const batch = findNextBatch(context, activeKinds);
    if (!batch) break;
    const isSettled = await settleBatch(context, batch);
    if (!isSettled) activeKinds = activeKinds.filter((kind) => kind !== batch.kind);
  }
  return activeKinds.length === kinds.length;
}
