export { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

export * from './audiences';
export * from './envelope';
export * from './envelopeCrypto';
export * from './fragments';
export * from './getRelayServiceUuid';
export * from './limits';
export * from './records';
export * from './schemas';
export * from './types';
