import { hasErrorCode } from '../api/ApiError';
import { logOutUser, revokeRefreshToken } from '../api/auth';
import { createPublicClient, type HttpClient, type NetworkServices } from '../api/httpClient';
import type { KeyValueStorage } from '../device/storage/KeyValueStorage';
import { readTokens } from '../local/tokenStore';

const STORAGE_KEY = 'pendingRevocations';

async function readPendingTokens(secureStorage: KeyValueStorage): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

function writePendingTokens(secureStorage: KeyValueStorage, refreshTokens: string[]): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(refreshTokens));
}

/**
 * Ends the login on the server. If that fails, the server would keep sending the account's pushes to this phone,
 * so the refresh token is queued for flushPendingRevocations.
 */
export async function endLogin(http: HttpClient, secureStorage: KeyValueStorage, userId: string): Promise<void> {
  try {
    await logOutUser(http);
  } catch (error) {
    const tokens = await readTokens(secureStorage, userId);
    if (!tokens || hasErrorCode(error, 'UNAUTHENTICATED')) return;
    await writePendingTokens(secureStorage, [...(await readPendingTokens(secureStorage)), tokens.refreshToken]);
  }
}

/** Rejects with ApiError while the server is unreachable, and keeps the remaining tokens queued. */
export async function flushPendingRevocations(
  services: NetworkServices & { secureStorage: KeyValueStorage },
): Promise<void> {
  const { secureStorage } = services;
  for (const refreshToken of await readPendingTokens(secureStorage)) {
    await revokeRefreshToken(createPublicClient(services), refreshToken);
    const remainingTokens = (await readPendingTokens(secureStorage)).filter((token) => token !== refreshToken);
    await writePendingTokens(secureStorage, remainingTokens);
  }
}
