import { MAX_PING_BATCH_SIZE, type PingInput } from '@qafila/domain';

import { isAccessError } from '../api/ApiError';
import { emitClientEvent } from '../api/emitClientEvent';
import { uploadPings } from '../api/locations';
import { deleteSharingState, readSharingState } from '../local/sharingStore';
import { OUTBOX_PRIORITIES, type OutboxBatch, type OutboxContext, type OutboxKind } from '../outbox/OutboxKind';

/** Queued pings always belong to one tour, because stopping the sharing discards them. */
async function uploadBatch({ http, database }: OutboxContext, batch: OutboxBatch<PingInput>): Promise<void> {
  const [{ tourId }] = batch;
  const pings = batch.map(({ payload }) => payload);
  try {
    await uploadPings(http, tourId, pings);
  } catch (error) {
    // The membership has ended. Without the state, revalidateSharing stops the location updates.
    if (isAccessError(error) && readSharingState(database)?.tour.id === tourId) deleteSharingState(database);
    throw error;
  }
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
