import { ed25519 } from '@noble/curves/ed25519.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  decodeEnvelope,
  encodeEnvelope,
  encodeSignedContent,
  getSigningPublicKey,
  hexToBytes,
  isEnvelopeAcceptable,
  NONCE_BYTES,
  openRecord,
  sealEnvelope,
  verifyEnvelope,
} from '..';
import { DAY_MS } from '../../dates';

const getUuid = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;

const SECRETS = { signingKey: '11'.repeat(32), audienceKey: '22'.repeat(32), nonce: new Uint8Array(NONCE_BYTES) };
const SENDER = {
  id: getUuid(1),
  userId: getUuid(2),
  publicKey: getSigningPublicKey(SECRETS.signingKey),
  role: 'pilgrim',
  isAssignedStaff: false,
};
const MESSAGE = { id: getUuid(3), conversationId: getUuid(4), text: 'Salam', sentAt: '2027-01-08T10:00:00.000Z' };
const HEADER = {
  tourId: getUuid(5),
  senderDeviceId: SENDER.id,
  kind: 'message',
  audience: `conversation:${MESSAGE.conversationId}`,
  keyVersion: 1,
  createdAtMs: Date.parse(MESSAGE.sentAt),
};

function encodeFirstHop(payload = MESSAGE, headerFields = {}) {
  return encodeEnvelope({ ...sealEnvelope({ ...HEADER, ...headerFields }, payload, SECRETS), hopCount: 1 });
}

const openBytes = (bytes) => openRecord(decodeEnvelope(bytes), SENDER, SECRETS.audienceKey);

describe('decoding and verification', () => {
  it('keeps the signature valid when hopCount changes', () => {
    const forwardedBytes = encodeEnvelope({ ...decodeEnvelope(encodeFirstHop()), hopCount: 2 });

    expect(verifyEnvelope(decodeEnvelope(forwardedBytes), SENDER.publicKey)).toBe(true);
  });

  it('detects a change to any byte but hopCount', () => {
    const HOP_COUNT_INDEX = 1;
    const bytes = encodeFirstHop();

    const undetectedIndexes = [...bytes.keys()].filter((index) => {
      const envelope = decodeEnvelope(bytes.with(index, bytes[index] ^ 0b10));
      return envelope && verifyEnvelope(envelope, SENDER.publicKey);
    });

    expect(undetectedIndexes).toEqual([HOP_COUNT_INDEX]);
  }, 30_000);

  it('fails verification for a public key that is not a curve point', () => {
    expect(verifyEnvelope(decodeEnvelope(encodeFirstHop()), 'ff'.repeat(32))).toBe(false);
  });

  it('rejects every truncation', () => {
    const bytes = encodeFirstHop();

    expect([...bytes.keys()].filter((length) => decodeEnvelope(bytes.slice(0, length)))).toEqual([]);
  });

  it('rejects random bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) => {
      expect(decodeEnvelope(bytes)).toBeNull();
    });

    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  it.each([
    ['an array of four billion items', Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff)],
    ['3,000 nested arrays', new Uint8Array(3000).fill(0x91)],
  ])('rejects bytes that declare %s', (_, bytes) => {
    expect(decodeEnvelope(bytes)).toBeNull();
  });
});

describe('isEnvelopeAcceptable', () => {
  it.each([
    { name: 'the third hop, 24 hours old', hopCount: 3, ageMs: DAY_MS, expected: true },
    { name: 'the fourth hop', hopCount: 4, expected: false },
    { name: 'an age over 24 hours', ageMs: DAY_MS + 1, expected: false },
    { name: 'a time over 24 hours ahead', ageMs: -DAY_MS - 1, expected: false },
    { name: 'another tour', tourId: getUuid(9), expected: false },
  ])('returns $expected for $name', ({ hopCount = 1, ageMs = 0, tourId = HEADER.tourId, expected }) => {
    expect(isEnvelopeAcceptable({ header: HEADER, hopCount }, tourId, HEADER.createdAtMs + ageMs)).toBe(expected);
  });
});

describe('openRecord', () => {
  it('returns a message of 500 four-byte characters', () => {
    const payload = { ...MESSAGE, text: '🕋'.repeat(500) };

    expect(openBytes(encodeFirstHop(payload))).toEqual({ kind: 'message', payload });
  });

  it('rejects a message of 501 characters', () => {
    expect(openBytes(encodeFirstHop({ ...MESSAGE, text: 'a'.repeat(501) }))).toBeNull();
  });

  it("rejects another audience's key", () => {
    expect(openRecord(decodeEnvelope(encodeFirstHop()), SENDER, '33'.repeat(32))).toBeNull();
  });

  it('rejects a message for a conversation other than its audience', () => {
    expect(openBytes(encodeFirstHop({ ...MESSAGE, conversationId: getUuid(9) }))).toBeNull();
  });

  it("rejects a pilgrim's answer to their own alert", () => {
    const alertKey = { tourId: HEADER.tourId, requesterId: SENDER.userId, alertId: getUuid(6) };
    const encodeEvent = (type) =>
      encodeFirstHop(
        { ...alertKey, id: getUuid(7), type, at: MESSAGE.sentAt },
        { kind: 'alert', audience: `member:${SENDER.userId}` },
      );

    expect(openBytes(encodeEvent('raise'))).not.toBeNull();
    expect(openBytes(encodeEvent('answer'))).toBeNull();
  });

  it('rejects a ciphertext that another device has signed as its own', () => {
    const original = decodeEnvelope(encodeFirstHop(MESSAGE, { senderDeviceId: getUuid(9) }));
    const signedBytes = encodeSignedContent({ ...original, header: HEADER });
    const signature = ed25519.sign(signedBytes, hexToBytes(SECRETS.signingKey));

    expect(openBytes(encodeEnvelope({ hopCount: 1, signature, signedBytes }))).toBeNull();
  });

  it('rejects any signed payload that is not a record', () => {
    const property = fc.property(fc.constantFrom('alert', 'message', 'ping'), fc.jsonValue(), (kind, payload) => {
      expect(openBytes(encodeFirstHop(payload, { kind }))).toBeNull();
    });

    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
