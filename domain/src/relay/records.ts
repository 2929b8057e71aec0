import {
  countCodePoints,
  createDateTimeField,
  createObjectSchema,
  createTextField,
  createUuidField,
  validateInput,
  type InputSchema,
} from '../input';
import { canSendHelpEvent, helpEventSchema, pingSchema } from '../locations';

import { getRecordAudience } from './audiences';
import type { Envelope, EnvelopeHeader } from './envelope';
import { decryptEnvelope, sealEnvelope } from './envelopeCrypto';
import { RELAY_LIMITS } from './limits';
import type { RelayDevice, RelayKeys, RelayRecord } from './types';

const relayedMessageSchema = createObjectSchema({
  id: createUuidField(),
  conversationId: createUuidField(),
  text: createTextField(RELAY_LIMITS.textLength),
  sentAt: createDateTimeField(),
});

export function isTextRelayable(text: string): boolean {
  return countCodePoints(text) <= RELAY_LIMITS.textLength;
}

export function getRecordTimeMs({ kind, payload }: RelayRecord): number {
  return Date.parse(kind === 'message' ? payload.sentAt : payload.at);
}

export function findAudienceKey(
  keys: RelayKeys,
  { keyVersion, audience }: Pick<EnvelopeHeader, 'keyVersion' | 'audience'>,
): string | undefined {
  const audienceKey = keys.audienceKeys[keyVersion]?.[audience];
  // An audience such as `constructor` finds an inherited property.
  return typeof audienceKey === 'string' ? audienceKey : undefined;
}

/** Returns null when `keys` lacks the sender's own device or the key of the record's audience. */
export function sealRecord(
  record: RelayRecord,
  keys: RelayKeys,
  secrets: { signingKey: string; nonce: Uint8Array },
): Envelope | null {
  const { tourId, ownDevice, keyVersion } = keys;
  if (!ownDevice) return null;
  const header = {
    tourId,
    senderDeviceId: ownDevice.id,
    kind: record.kind,
    audience: getRecordAudience(record, ownDevice),
    keyVersion,
    createdAtMs: getRecordTimeMs(record),
  };
  const audienceKey = findAudienceKey(keys, header);
  return audienceKey ? sealEnvelope(header, record.payload, { ...secrets, audienceKey }) : null;
}

function parsePayload<Payload>(schema: InputSchema<Payload>, input: unknown): Payload | undefined {
  const result = validateInput(schema, input);
  return result.isValid ? result.value : undefined;
}

function parseRecord({ kind, tourId }: EnvelopeHeader, input: unknown): RelayRecord | null {
  switch (kind) {
    case 'alert': {
      const payload = parsePayload(helpEventSchema, input);
      return payload?.tourId === tourId ? { kind, payload } : null;
    }
    case 'message': {
      const payload = parsePayload(relayedMessageSchema, input);
      return payload ? { kind, payload } : null;
    }
    case 'ping': {
      const payload = parsePayload(pingSchema, input);
      return payload?.tourId === tourId ? { kind, payload } : null;
    }
  }
}

/** Using an audience's key proves that the sender belongs to it, which authorises a record for that audience only. */
function isRecordAuthorized(record: RelayRecord, audience: string, sender: RelayDevice): boolean {
  if (audience !== getRecordAudience(record, sender)) return false;
  return record.kind !== 'alert' || canSendHelpEvent(sender, record.payload);
}

/** Decrypts a verified envelope. Returns null unless it holds a valid record that `sender` may send. */
export function openRecord(envelope: Envelope, sender: RelayDevice, audienceKey: string): RelayRecord | null {
  const record = parseRecord(envelope.header, decryptEnvelope(envelope, audienceKey));
  return record && isRecordAuthorized(record, envelope.header.audience, sender) ? record : null;
}
