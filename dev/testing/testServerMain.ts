/** The entry point of spawnTestServer's child process. It drops its database when the parent disconnects. */
import fastifyStatic from '@fastify/static';
import { startServer } from '@qafila/server/src/app';
import { runCommand } from '@qafila/server/src/runCommand';

import { seedDatabase } from '../seed/seedDatabase';
import { createDevServer } from '../server/createDevServer';

import { createTestDatabase } from './createTestDatabase';
import { registerControlRoutes } from './registerControlRoutes';
import { registerFixtureRoutes } from './registerFixtureRoutes';

export interface TestServerOptions {
  isSeeded?: boolean;
  /** Added to the real time. */
  clockOffsetMs?: number;
  /** An exported preview to serve at `/`. */
  previewDirectory?: string;
}

await runCommand(async () => {
  const { isSeeded, clockOffsetMs = 0, previewDirectory }: TestServerOptions = JSON.parse(process.argv[2] ?? '{}');
  const clock = { offsetMs: clockOffsetMs };
  const getCurrentTime = (): Date => new Date(Date.now() + clock.offsetMs);
  const { databaseUrl, dropTestDatabase } = await createTestDatabase();
  if (isSeeded) await seedDatabase(databaseUrl, getCurrentTime());

  const server = await createDevServer(databaseUrl, {
    getCurrentTime,
    async extendApp(extendedServer) {
      await registerFixtureRoutes(extendedServer);
      registerControlRoutes(extendedServer, { clock, databaseUrl });
      if (previewDirectory) await extendedServer.app.register(fastifyStatic, { root: previewDirectory });
    },
  });

  process.once('disconnect', async () => {
    await server.app.close();
    await dropTestDatabase();
    process.exit();
  });
  process.send?.(await startServer(server, { host: '127.0.0.1', port: 0 }));
});
