import type { AuthTokens } from '@qafila/domain';

import type { DeviceServices } from '../device/DeviceServices';
import { readTokens, writeTokens } from '../local/tokenStore';

import { ApiError, hasErrorCode } from './ApiError';
import { refreshTokens } from './auth';
import { createPublicClient, type AccessTokenProvider, type NetworkServices } from './httpClient';

/** Calls `onRejected` only when the login has ended: never for a timeout or a 5xx response. */
export function createTokenProvider(
  services: NetworkServices & Pick<DeviceServices, 'secureStorage'>,
  userId: string,
  onRejected: () => void,
): AccessTokenProvider {
  const publicClient = createPublicClient(services);
  let cachedTokens: AuthTokens | null = null;
  let pendingRefresh: Promise<string> | null = null;

  async function getTokens(): Promise<AuthTokens> {
    cachedTokens ??= await readTokens(services.secureStorage, userId);
    if (cachedTokens) return cachedTokens;
    onRejected();
    throw new ApiError({ code: 'UNAUTHENTICATED', message: `No tokens are stored for userId=${userId}` });
  }

  async function requestAccessToken(refreshToken: string): Promise<string> {
    try {
      const tokens = await refreshTokens(publicClient, refreshToken);
      cachedTokens = tokens;
      // A sign-out during the request has deleted the stored tokens, which must stay deleted.
      const storedTokens = await readTokens(services.secureStorage, userId);
      if (storedTokens?.refreshToken === refreshToken) await writeTokens(services.secureStorage, userId, tokens);
      return tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHENTICATED')) onRejected();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getAccessToken: async () => (await getTokens()).accessToken,
    async refreshAccessToken(rejectedToken) {
      const { accessToken, refreshToken } = await getTokens();
      if (accessToken !== rejectedToken) return accessToken;
      return (pendingRefresh ??= requestAccessToken(refreshToken));
    },
  };
}
