import type { DevicePlatform } from '@qafila/domain';

import type { PushResult, PushSender, PushToken } from './PushSender';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_TOKENS_PER_NOTIFICATION = 500;
const PLATFORM_IDS: Record<DevicePlatform, number> = { ios: 1, android: 2 };

/** APNs reasons and FCM messages that mean a token will never work again. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|not.?registered|Requested entity was not found|not a valid FCM registration token/i;

interface GorushResponse {
  logs?: { type: string; token: string; error: string }[];
}

function getTokenBatches(tokens: PushToken[], platform: DevicePlatform): string[][] {
  const values = tokens.filter((token) => token.platform === platform).map(({ token }) => token);
  return Array.from({ length: Math.ceil(values.length / MAX_TOKENS_PER_NOTIFICATION) }, (_, index) =>
    values.slice(index * MAX_TOKENS_PER_NOTIFICATION, (index + 1) * MAX_TOKENS_PER_NOTIFICATION),
  );
}

/** gorush reports per-token failures in `logs`, with HTTP 200. */
function getPushResult({ logs }: GorushResponse): PushResult {
  const failures = logs?.filter(({ type }) => type === 'failed-push') ?? [];
  return {
    invalidTokens: failures.filter(({ error }) => INVALID_TOKEN_PATTERN.test(error)).map(({ token }) => token),
    retryTokens: failures.filter(({ error }) => !INVALID_TOKEN_PATTERN.test(error)).map(({ token }) => token),
  };
}

export function createGorushSender(gatewayUrl: string, iosBundleId: string): PushSender {
  const pushUrl = new URL('api/push', `${gatewayUrl.replace(/\/$/, '')}/`);
  return {
    async send(tokens, title, body, route) {
      const notifications = [
        // expo-notifications reads APNs custom data from the top-level key `body`.
        ...getTokenBatches(tokens, 'ios').map((batch) => ({
          tokens: batch,
          platform: PLATFORM_IDS.ios,
          topic: iosBundleId,
          sound: 'default',
          data: { body: { route } },
        })),
        // On Android, `topic` would broadcast to an FCM topic.
        ...getTokenBatches(tokens, 'android').map((batch) => ({
          tokens: batch,
          platform: PLATFORM_IDS.android,
          data: { route },
        })),
      ].map((notification) => ({ ...notification, title, message: body, priority: 'high' }));

      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`Push gateway responded with status=${response.status}`);
      return getPushResult((await response.json()) as GorushResponse);
    },
  };
}
