import { randomBytes, randomUUID } from 'node:crypto';

import { bytesToHex, encodeEnvelope, getSigningPublicKey, NONCE_BYTES, sealRecord } from '@qafila/domain';

import { readBody } from '../../../test-utils';

export function fetchRelayKeys(user, tour) {
  return readBody(user.get(`/tours/${tour.id}/relay-keys`));
}

/** Registers a signing key for the user's login. Its envelopes use the keys fetched now, as an offline phone's do. */
export async function registerRelayDevice(user, tour) {
  const signingKey = randomBytes(32).toString('hex');
  await user.put('/me/device', { platform: 'android', signingPublicKey: getSigningPublicKey(signingKey) });
  const keys = await fetchRelayKeys(user, tour);
  return {
    keys,
    signingKey,
    sealRecord: (record) => sealRecord(record, keys, { signingKey, nonce: randomBytes(NONCE_BYTES) }),
  };
}

export function buildMessageRecord(conversation, fields = {}) {
  const sentAt = new Date().toISOString();
  return {
    kind: 'message',
    payload: { id: randomUUID(), conversationId: conversation.id, text: 'Salam', sentAt, ...fields },
  };
}

export async function uploadEnvelopes(user, tour, envelopes, hopCount = 1) {
  const encodedEnvelopes = envelopes.map((envelope) => bytesToHex(encodeEnvelope({ ...envelope, hopCount })));
  return (await readBody(user.post('/relay/envelopes', { tourId: tour.id, envelopes: encodedEnvelopes }))).statuses;
}
