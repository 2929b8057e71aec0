/* A fragment is one flag byte and a slice of an envelope. Acknowledged writes arrive in order, so it has no index. */
import { concatBytes } from '@noble/hashes/utils.js';

import { RELAY_LIMITS } from './limits';

const FIRST_FRAGMENT_FLAG = 0b01;
const LAST_FRAGMENT_FLAG = 0b10;
const FLAG_BYTES = 1;
const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
const MAX_BUFFER_COUNT = 32;

export function splitIntoFragments(bytes: Uint8Array, mtu: number): Uint8Array[] {
  const sliceLength = Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES) - FLAG_BYTES;
  const fragments: Uint8Array[] = [];
  for (let start = 0; start < bytes.length; start += sliceLength) {
    const end = start + sliceLength;
    const flags = (start === 0 ? FIRST_FRAGMENT_FLAG : 0) | (end >= bytes.length ? LAST_FRAGMENT_FLAG : 0);
    fragments.push(Uint8Array.of(flags, ...bytes.subarray(start, end)));
  }
  return fragments;
}

export interface Reassembler {
  /** Returns the reassembled bytes with the last fragment, and null before it. */
  addFragment: (centralId: string, fragment: Uint8Array) => Uint8Array | null;
}

/** Holds one buffer per central. A first fragment discards what an interrupted transfer left in it. */
export function createReassembler(): Reassembler {
  // In order of last write.
  const buffers = new Map<string, Uint8Array>();

  function storeBuffer(centralId: string, bytes: Uint8Array): void {
    const [oldestCentralId] = buffers.keys();
    if (oldestCentralId !== undefined && buffers.size >= MAX_BUFFER_COUNT) buffers.delete(oldestCentralId);
    buffers.set(centralId, bytes);
  }

  return {
    addFragment(centralId, fragment) {
      const flags = fragment[0] ?? 0;
      const previousBytes = flags & FIRST_FRAGMENT_FLAG ? new Uint8Array() : buffers.get(centralId);
      buffers.delete(centralId);
      if (!previousBytes) return null;

      const bytes = concatBytes(previousBytes, fragment.subarray(FLAG_BYTES));
      if (bytes.length > RELAY_LIMITS.envelopeBytes) return null;
      if (flags & LAST_FRAGMENT_FLAG) return bytes;
      storeBuffer(centralId, bytes);
      return null;
    },
  };
}
