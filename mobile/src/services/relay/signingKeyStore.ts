import { bytesToHex, RELAY_KEY_BYTES } from '@qafila/domain';

import type { DeviceServices } from '../device/DeviceServices';

type KeyServices = Pick<DeviceServices, 'secureStorage' | 'generateRandomBytes'>;

function getStorageKey(userId: string): string {
  return `signingKey.${userId}`;
}

export async function getOrCreateSigningKey(services: KeyServices, userId: string): Promise<string> {
  const storedKey = await services.secureStorage.getItem(getStorageKey(userId));
  if (storedKey) return storedKey;
  const signingKey = bytesToHex(services.generateRandomBytes(RELAY_KEY_BYTES));
  await services.secureStorage.setItem(getStorageKey(userId), signingKey);
  return signingKey;
}

export function deleteSigningKey({ secureStorage }: KeyServices, userId: string): Promise<void> {
  return secureStorage.removeItem(getStorageKey(userId));
}
