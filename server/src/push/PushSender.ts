import type { DevicePlatform } from '@qafila/domain';

export interface PushToken {
  token: string;
  platform: DevicePlatform;
}

export interface PushResult {
  /** Tokens that the platform no longer accepts. */
  invalidTokens: string[];
  /** Tokens whose delivery failed temporarily. */
  retryTokens: string[];
}

export interface PushSender {
  /** Rejects when the gateway is unreachable. */
  send: (tokens: PushToken[], title: string, body: string, route: string) => Promise<PushResult>;
}
