import type { AuthTokens } from '@qafila/domain';

import type { KeyValueStorage } from '../device/storage/KeyValueStorage';

function getStorageKey(userId: string): string {
  return `tokens.${userId}`;
}

export async function readTokens(secureStorage: KeyValueStorage, userId: string): Promise<AuthTokens | null> {
  const json = await secureStorage.getItem(getStorageKey(userId));
  return json === null ? null : JSON.parse(json);
}

export function writeTokens(
  secureStorage: KeyValueStorage,
  userId: string,
  { accessToken, refreshToken }: AuthTokens,
): Promise<void> {
  return secureStorage.setItem(getStorageKey(userId), JSON.stringify({ accessToken, refreshToken }));
}

export function deleteTokens(secureStorage: KeyValueStorage, userId: string): Promise<void> {
  return secureStorage.removeItem(getStorageKey(userId));
}
