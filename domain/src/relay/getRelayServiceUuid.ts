import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** The Bluetooth service that a tour's phones advertise and scan for. The hash keeps `tourId` out of advertisements. */
export function getRelayServiceUuid(tourId: string): string {
  const hex = bytesToHex(sha256(utf8ToBytes(`qafila-relay:${tourId}`)));
  return [hex.slice(0, 8), hex.slice(8, 12), hex.slice(12, 16), hex.slice(16, 20), hex.slice(20, 32)].join('-');
}
