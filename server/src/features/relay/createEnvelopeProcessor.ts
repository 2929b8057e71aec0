import {
  decodeEnvelope,
  getEnvelopeId,
  hexToBytes,
  isEnvelopeAcceptable,
  openRecord,
  verifyEnvelope,
  type Envelope,
  type EnvelopeUploadInput,
  type EnvelopeUploadStatus,
  type RelayRecord,
} from '@qafila/domain';
import { LRUCache } from 'lru-cache';

import type { ServerContext } from '../../context';
import { convertToApiError } from '../../plugins/errorHandler';
import type { Actor } from '../auth/Actor';
import { findTourDevice } from '../devices/queries';
import { storeHelpEvent } from '../help/service';
import { storePing } from '../locations/service';
import { assertTourPermission } from '../membership/service';
import { storeMessage } from '../messages/storeMessage';

import { deriveAudienceKey } from './deriveAudienceKey';
import { findRelaySecret } from './queries';

/** Per sender and kind. */
export const RELAYED_RECORDS_PER_MINUTE = 30;

interface AuthenticatedRecord {
  senderId: string;
  record: RelayRecord;
}

export interface EnvelopeProcessor {
  processUpload: (actor: Actor, upload: EnvelopeUploadInput) => Promise<EnvelopeUploadStatus[]>;
}

/** Accepts any earlier key version, but only from a device of a current member. */
async function authenticateEnvelope({ pool }: ServerContext, envelope: Envelope): Promise<AuthenticatedRecord | null> {
  const { tourId, senderDeviceId, keyVersion, audience } = envelope.header;
  const sender = await findTourDevice(pool, tourId, senderDeviceId);
  if (!sender || !verifyEnvelope(envelope, sender.publicKey)) return null;

  const relaySecret = await findRelaySecret(pool, tourId);
  if (!relaySecret) return null;
  const record = openRecord(envelope, sender, deriveAudienceKey(relaySecret.secret, keyVersion, audience));
  return record && { senderId: sender.userId, record };
}

/** The functions of the internet path apply the sender's current permissions, and store each id once. */
function storeRecord(context: ServerContext, { senderId, record }: AuthenticatedRecord): Promise<unknown> {
  switch (record.kind) {
    case 'alert':
      return storeHelpEvent(context, senderId, record.payload, 'bluetooth');
    case 'message':
      return storeMessage(context, senderId, { ...record.payload, imageKey: null }, 'bluetooth');
    case 'ping':
      return storePing(context, senderId, record.payload, 'bluetooth');
  }
}

export function createEnvelopeProcessor(context: ServerContext): EnvelopeProcessor {
  // Every online phone that carried an envelope uploads it. Copies must not count against the sender's rate limit.
  const storedEnvelopeIds = new LRUCache<string, true>({ max: 20_000 });
  const senderLimiter = context.createRateLimiter('Relayed records', RELAYED_RECORDS_PER_MINUTE, 60);

  async function processEnvelope(tourId: string, hex: string): Promise<EnvelopeUploadStatus> {
    const envelope = decodeEnvelope(hexToBytes(hex));
    if (!envelope || !isEnvelopeAcceptable(envelope, tourId, context.getCurrentTime().getTime())) return 'rejected';
    if (storedEnvelopeIds.has(getEnvelopeId(envelope))) return 'stored';

    const authenticatedRecord = await authenticateEnvelope(context, envelope);
    if (!authenticatedRecord) return 'rejected';
    await senderLimiter.consume(`${authenticatedRecord.senderId}:${envelope.header.kind}`);
    await storeRecord(context, authenticatedRecord);
    storedEnvelopeIds.set(getEnvelopeId(envelope), true);
    return 'stored';
  }

  function getFailureStatus(error: unknown): EnvelopeUploadStatus {
    const { statusCode } = convertToApiError(error, context.logger);
    return statusCode === 429 || statusCode >= 500 ? 'deferred' : 'rejected';
  }

  return {
    async processUpload(actor, { tourId, envelopes }) {
      await assertTourPermission(context.pool, actor, tourId, 'readContent');
      const statuses: EnvelopeUploadStatus[] = [];
      // Sequential, so that a sender's messages keep their order.
      for (const hex of envelopes) statuses.push(await processEnvelope(tourId, hex).catch(getFailureStatus));
      return statuses;
    },
  };
}
