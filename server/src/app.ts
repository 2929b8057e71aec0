import compress from '@fastify/compress';
import jwt from '@fastify/jwt';
import { LIMITS } from '@qafila/domain';
import Fastify, { type FastifyInstance } from 'fastify';

import type { ServerContext, ServerDependencies } from './context';
import { createBatchedQueries } from './createBatchedQueries';
import { createAccessTokens } from './features/auth/accessTokens';
import { registerFeatures } from './features/registerFeatures';
import { startJobWorker } from './jobs/startJobWorker';
import { logSerializers } from './logSerializers';
import { registerAuthentication } from './plugins/authentication';
import { registerErrorHandler, sendError } from './plugins/errorHandler';
import { registerResponseHeaders } from './plugins/responseHeaders';
import { registerValidation } from './plugins/validation';
import { createAttemptLimiter, createRateLimiter } from './rateLimits';
import { createRealtime } from './realtime/createRealtime';
import { registerShutdownSignals } from './registerShutdownSignals';

/** Large enough for thousands of clients that reconnect after a restart. */
const LISTEN_BACKLOG = 4096;
/** Below this size, setting up a compression stream costs more than compressing in one call. */
const SYNC_COMPRESSION_BYTES = 64 * 1024;

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

/** `extendApp` adds an entry point's own plugins and routes, outside the API's authentication scope. */
export async function createServer(
  { jwtSecret, logger, rateLimitMultiplier = 1, ...dependencies }: ServerDependencies,
  extendApp?: (server: Server) => Promise<void>,
): Promise<Server> {
  const app = Fastify({
    logger: { ...logger, serializers: logSerializers },
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: 'loopback, uniquelocal',
    frameworkErrors: sendError,
    // The pool outlives the listener, so a request that arrives during a shutdown can still be served.
    return503OnClosing: false,
  });
  await app.register(jwt, { secret: jwtSecret });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: SYNC_COMPRESSION_BYTES,
  });

  const { pool } = dependencies;
  pool.on('error', (error) => app.log.warn({ err: error }, 'Idle database connection failed'));
  app.addHook('onClose', () => pool.end());

  const accessTokens = createAccessTokens(app.jwt, pool);
  const realtime = createRealtime(app, pool, accessTokens);
  const context: ServerContext = {
    ...dependencies,
    logger: app.log,
    accessTokens,
    attemptLimiter: createAttemptLimiter(),
    createRateLimiter: (operationName, limit, windowSeconds) =>
      createRateLimiter(operationName, limit * rateLimitMultiplier, windowSeconds),
    realtime,
    batchedQueries: createBatchedQueries(pool),
  };

  registerErrorHandler(app);
  await extendApp?.({ app, context });
  await app.register(async (scope) => {
    registerResponseHeaders(scope);
    registerAuthentication(scope, context);
    await registerFeatures(registerValidation(scope), context);
  });
  return { app, context };
}

/** Listens, processes background jobs, and drains on SIGTERM or SIGINT. Returns the listening address. */
export async function startServer(
  { app, context }: Server,
  { host, port }: { host: string; port: number },
): Promise<string> {
  const jobWorker = await startJobWorker(context);
  app.addHook('onClose', () => jobWorker.stop());
  registerShutdownSignals(app);
  return app.listen({ host, port, backlog: LISTEN_BACKLOG });
}
