import { LIMITS } from '@qafila/domain';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from './errors';

export interface RateLimiter {
  /** Counts `cost` operations for `key`, and throws a 429 error once the limit is exceeded. */
  consume: (key: string, cost?: number) => Promise<void>;
  refund: (key: string) => Promise<void>;
}

export function createRateLimiter(operationName: string, limit: number, windowSeconds: number): RateLimiter {
  const limiter = new RateLimiterMemory({ points: limit, duration: windowSeconds });
  return {
    async consume(key, cost = 1) {
      try {
        await limiter.consume(key, cost);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(429, 'RATE_LIMITED', `${operationName} exceed limit=${limit} per ${windowSeconds} seconds`);
      }
    },
    async refund(key) {
      await limiter.reward(key);
    },
  };
}

export interface AttemptLimiter {
  /** Runs a password or code check. Only an `attempt` that throws counts against `key`. */
  runAttempt: <Result>(key: string, attempt: () => Promise<Result>) => Promise<Result>;
}

export function createAttemptLimiter(): AttemptLimiter {
  const limiter = createRateLimiter(
    'Failed attempts for this identifier',
    LIMITS.failedAttemptCount,
    LIMITS.failedAttemptWindowSeconds,
  );
  return {
    async runAttempt(key, attempt) {
      // Counting before the check keeps parallel attempts within the limit.
      await limiter.consume(key);
      const result = await attempt();
      await limiter.refund(key);
      return result;
    },
  };
}
