import { decode, DecodeError, encode } from '@msgpack/msgpack';
import { bytesToHex, isBytes } from '@noble/hashes/utils.js';

import { isUuid } from '../input';

import { RELAY_LIMITS } from './limits';

const FORMAT_VERSION = 1;
const SIGNATURE_BYTES = 64;
export const NONCE_BYTES = 24;
/** Without these, a length prefix of a few bytes makes the decoder allocate a huge array. */
const DECODER_LIMITS = { maxArrayLength: 16, maxMapLength: 16, maxExtLength: 0 };

/** In order of priority. */
export const ENVELOPE_KINDS = ['alert', 'message', 'ping'] as const;
export type EnvelopeKind = (typeof ENVELOPE_KINDS)[number];

/** Readable by every phone that carries the envelope. */
export interface EnvelopeHeader {
  tourId: string;
  senderDeviceId: string;
  kind: EnvelopeKind;
  audience: string;
  keyVersion: number;
  createdAtMs: number;
}

/** What is transmitted. `signedBytes` is never encoded again, so the signature needs no canonical encoding. */
export interface SignedEnvelope {
  /** Transmissions so far: 0 on the sender's phone. Outside the signature, because each phone increments it. */
  hopCount: number;
  signature: Uint8Array;
  signedBytes: Uint8Array;
}

interface SignedContent {
  header: EnvelopeHeader;
  nonce: Uint8Array;
  ciphertext: Uint8Array;
}

export interface Envelope extends SignedEnvelope, SignedContent {}

function listHeaderFields(header: EnvelopeHeader): (string | number)[] {
  const { tourId, senderDeviceId, kind, audience, keyVersion, createdAtMs } = header;
  return [FORMAT_VERSION, tourId, senderDeviceId, kind, audience, keyVersion, createdAtMs];
}

export function encodeHeader(header: EnvelopeHeader): Uint8Array {
  return encode(listHeaderFields(header));
}

export function encodeSignedContent({ header, nonce, ciphertext }: SignedContent): Uint8Array {
  return encode([...listHeaderFields(header), nonce, ciphertext]);
}

export function encodeEnvelope({ hopCount, signature, signedBytes }: SignedEnvelope): Uint8Array {
  return encode([hopCount, signature, signedBytes]);
}

/** Returns undefined when `bytes` is malformed or truncated. */
export function decodeMessagePack(bytes: Uint8Array): unknown {
  try {
    return decode(bytes, DECODER_LIMITS);
  } catch (error) {
    if (error instanceof DecodeError || error instanceof RangeError) return undefined;
    throw error;
  }
}

function decodeFields(bytes: Uint8Array): unknown[] {
  const fields = decodeMessagePack(bytes);
  return Array.isArray(fields) ? fields : [];
}

const isPositiveInteger = (value: unknown): value is number => Number.isSafeInteger(value) && Number(value) > 0;
const isUuidString = (value: unknown): value is string => typeof value === 'string' && isUuid(value);
const isEnvelopeKind = (value: unknown): value is EnvelopeKind => ENVELOPE_KINDS.some((kind) => kind === value);

function decodeSignedContent(signedBytes: Uint8Array): SignedContent | null {
  const [formatVersion, tourId, senderDeviceId, kind, audience, keyVersion, createdAtMs, nonce, ciphertext] =
    decodeFields(signedBytes);
  if (formatVersion !== FORMAT_VERSION || !isUuidString(tourId) || !isUuidString(senderDeviceId)) return null;
  if (!isEnvelopeKind(kind) || typeof audience !== 'string') return null;
  if (!isPositiveInteger(keyVersion) || !isPositiveInteger(createdAtMs)) return null;
  if (!isBytes(nonce) || nonce.length !== NONCE_BYTES || !isBytes(ciphertext)) return null;
  return { header: { tourId, senderDeviceId, kind, audience, keyVersion, createdAtMs }, nonce, ciphertext };
}

/** Checks the structure of received bytes, not the signature. Returns null when they are not an envelope. */
export function decodeEnvelope(bytes: Uint8Array): Envelope | null {
  if (bytes.length > RELAY_LIMITS.envelopeBytes) return null;
  const [hopCount, signature, signedBytes] = decodeFields(bytes);
  if (!isPositiveInteger(hopCount) || !isBytes(signedBytes)) return null;
  if (!isBytes(signature) || signature.length !== SIGNATURE_BYTES) return null;
  const content = decodeSignedContent(signedBytes);
  return content && { hopCount, signature, signedBytes, ...content };
}

export function getEnvelopeId({ signature }: SignedEnvelope): string {
  return bytesToHex(signature);
}

/** The checks that precede the signature's. The age limit also applies to future times, or they would never expire. */
export function isEnvelopeAcceptable({ header, hopCount }: Envelope, tourId: string, nowMs: number): boolean {
  return (
    header.tourId === tourId &&
    hopCount <= RELAY_LIMITS.hopCount &&
    Math.abs(nowMs - header.createdAtMs) <= RELAY_LIMITS.envelopeAgeMs
  );
}
