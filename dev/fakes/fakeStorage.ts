import type { KeyValueStorage } from '@qafila/mobile/src/services/device/storage/KeyValueStorage';

/** Everything that a fake phone keeps across restarts. A Map is one. */
export interface DeviceStorage {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => unknown;
  delete: (key: string) => unknown;
  keys: () => Iterable<string>;
}

export function createFakeKeyValueStorage(storage: DeviceStorage, keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => storage.get(keyPrefix + key) ?? null,
    setItem: async (key, value) => void storage.set(keyPrefix + key, value),
    removeItem: async (key) => void storage.delete(keyPrefix + key),
  };
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}
