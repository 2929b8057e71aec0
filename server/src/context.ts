import type { FastifyBaseLogger, FastifyLoggerOptions } from 'fastify';
import type { Pool } from 'pg';

import type { BatchedQueries } from './createBatchedQueries';
import type { AccessTokens } from './features/auth/accessTokens';
import type { PushSender } from './push/PushSender';
import type { AttemptLimiter, RateLimiter } from './rateLimits';
import type { Realtime } from './realtime/createRealtime';
import type { FileStorage } from './storage/FileStorage';

/** The dependencies that an entry point passes to createServer. */
export interface ServerDependencies {
  /** The server ends the pool when it closes. */
  pool: Pool;
  jwtSecret: string;
  /** Null when no push gateway is configured. */
  pushSender: PushSender | null;
  fileStorage: FileStorage;
  getCurrentTime: () => Date;
  logger: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  /** Scales every rate limit except that on failed attempts. Defaults to 1. */
  rateLimitMultiplier?: number;
}

/** The first parameter of every service and job. */
export interface ServerContext extends Omit<ServerDependencies, 'jwtSecret' | 'logger' | 'rateLimitMultiplier'> {
  logger: FastifyBaseLogger;
  accessTokens: AccessTokens;
  attemptLimiter: AttemptLimiter;
  /** Applies `rateLimitMultiplier` to `limit`. */
  createRateLimiter: (operationName: string, limit: number, windowSeconds: number) => RateLimiter;
  realtime: Realtime;
  batchedQueries: BatchedQueries;
}
