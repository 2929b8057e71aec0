import type { Unsubscribe } from '../../utils/createObservable';

import { ENVELOPES_TOPIC, listNextUploadBatch, setUploadTime } from './envelopeStore';
import type { RelayNodeOptions } from './RelayNodeOptions';
import { startWorker } from './startWorker';

const RETRY_DELAY_MS = 10_000;

/** Uploads received envelopes while the server is reachable. They stay stored for peers that are offline. */
export function startUploader(options: RelayNodeOptions): Unsubscribe {
  const { tourId, database, isServerReachable, uploadEnvelopes, reportError } = options;

  async function uploadNextBatch(): Promise<boolean> {
    const envelopes = isServerReachable.getValue() ? listNextUploadBatch(database, tourId) : [];
    if (envelopes.length === 0) return false;

    // Scheduling the retry first covers a failed request as well as a deferred envelope.
    for (const { id } of envelopes) setUploadTime(database, id, Date.now() + RETRY_DELAY_MS);
    const statuses = await uploadEnvelopes(envelopes);
    envelopes.forEach(({ id }, index) => {
      if (statuses[index] !== 'deferred') setUploadTime(database, id, null);
    });
    return true;
  }

  return startWorker({
    runNextTask: uploadNextBatch,
    triggers: [isServerReachable, database.observeChanges(ENVELOPES_TOPIC)],
    reportError,
  });
}
