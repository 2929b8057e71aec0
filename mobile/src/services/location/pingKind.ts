import { MAX_PING_BATCH_SIZE, type PingInput } from '@qafila/domain';

import { emitClientEvent } from '../api/emitClientEvent';
import { uploadPings } from '../api/locations';
import { OUTBOX_PRIORITIES, type OutboxBatch, type OutboxContext, type OutboxKind } from '../outbox/OutboxKind';

/** Queued pings always belong to one tour, because stopping the sharing discards them. */
function uploadBatch({ http }: OutboxContext, batch: OutboxBatch<PingInput>): Promise<void> {
  const pings = batch.map(({ payload }) => payload);
  return uploadPings(http, batch[0].tourId, pings);
}

/** A backlog goes in one request, so that the pin moves to the newest position without replaying the route. */
export const PING_KIND: OutboxKind<PingInput> = {
  name: 'ping',
  channel: 'default',
  priority: OUTBOX_PRIORITIES.ping,
  batchSize: MAX_PING_BATCH_SIZE,
  keepsFailedRecords: false,
  sendBatch: (context, batch) =>
    batch.length === 1 ? emitClientEvent(context.realtime, 'ping:send', batch[0].payload) : uploadBatch(context, batch),
};

/** The same records as PING_KIND, for the background task, which cannot rely on a socket. */
export const HTTP_PING_KIND: OutboxKind<PingInput> = { ...PING_KIND, sendBatch: uploadBatch };
