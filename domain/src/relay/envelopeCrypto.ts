/* Keys are hex strings, the form in which they are stored and served. */
import { encode } from '@msgpack/msgpack';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import {
  decodeMessagePack,
  encodeHeader,
  encodeSignedContent,
  type Envelope,
  type EnvelopeHeader,
  type SignedEnvelope,
} from './envelope';

export const RELAY_KEY_BYTES = 32;

interface SealOptions {
  audienceKey: string;
  signingKey: string;
  /** NONCE_BYTES random bytes. The caller supplies them, because Hermes has no global `crypto`. */
  nonce: Uint8Array;
}

export function getSigningPublicKey(signingKey: string): string {
  return bytesToHex(ed25519.getPublicKey(hexToBytes(signingKey)));
}

/** Encrypts, then signs. The header is associated data, so another device cannot sign the ciphertext as its own. */
export function sealEnvelope(
  header: EnvelopeHeader,
  payload: unknown,
  { audienceKey, signingKey, nonce }: SealOptions,
): Envelope {
  const ciphertext = xchacha20poly1305(hexToBytes(audienceKey), nonce, encodeHeader(header)).encrypt(encode(payload));
  const signedBytes = encodeSignedContent({ header, nonce, ciphertext });
  const signature = ed25519.sign(signedBytes, hexToBytes(signingKey));
  return { header, nonce, ciphertext, signedBytes, signature, hopCount: 0 };
}

export function verifyEnvelope({ signature, signedBytes }: SignedEnvelope, publicKey: string): boolean {
  // Strict RFC 8032 verification rejects non-canonical encodings and small-order public keys.
  return ed25519.verify(signature, signedBytes, hexToBytes(publicKey), { zip215: false });
}

/** Returns the unvalidated payload, or undefined when `audienceKey` does not authenticate the ciphertext. */
export function decryptEnvelope({ header, nonce, ciphertext }: Envelope, audienceKey: string): unknown {
  const cipher = xchacha20poly1305(hexToBytes(audienceKey), nonce, encodeHeader(header));
  try {
    return decodeMessagePack(cipher.decrypt(ciphertext));
  } catch {
    // The library reports an invalid tag only by throwing a plain Error.
    return undefined;
  }
}
