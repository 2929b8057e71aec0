import cors from '@fastify/cors';
import { createServer, type Server } from '@qafila/server/src/app';
import type { ServerDependencies } from '@qafila/server/src/context';
import { createPool } from '@qafila/server/src/db/createPool';
import { createDiskFileStorage } from '@qafila/server/src/storage/createDiskFileStorage';

import { createFakePushSender, type FakePushSender } from './createFakePushSender';
import { getFileDirectory } from './fileDirectory';
import { registerSpecimenRoute } from './registerSpecimenRoute';

const DEV_JWT_SECRET = 'development-only-secret-0123456789';

export interface DevServerOptions extends Partial<ServerDependencies> {
  pushSender?: FakePushSender;
  extendApp?: (server: Server) => Promise<void>;
}

/** The real server with a fake push gateway, and with CORS for the preview. */
export function createDevServer(
  databaseUrl: string,
  { pushSender = createFakePushSender(), extendApp, ...overrides }: DevServerOptions = {},
): Promise<Server> {
  const dependencies: ServerDependencies = {
    pool: createPool(databaseUrl),
    jwtSecret: DEV_JWT_SECRET,
    pushSender,
    fileStorage: createDiskFileStorage(getFileDirectory(databaseUrl)),
    getCurrentTime: () => new Date(),
    logger: { level: 'error' },
    ...overrides,
  };

  return createServer(dependencies, async (server) => {
    await server.app.register(cors, {
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag'],
      maxAge: 3600,
    });
    server.app.get<{ Params: { token: string } }>('/dev/pushes/:token', async ({ params }) =>
      pushSender.deliveredPushes.filter(({ token }) => token === params.token),
    );
    registerSpecimenRoute(server);
    await extendApp?.(server);
  });
}
