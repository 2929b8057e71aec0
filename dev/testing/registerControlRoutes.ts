import type { Server } from '@qafila/server/src/app';

interface ServerControls {
  clock: { offsetMs: number };
  databaseUrl: string;
}

/** Lets a test in another process move the server's clock and run operator commands on its database. */
export function registerControlRoutes({ app }: Server, { clock, databaseUrl }: ServerControls): void {
  app.put<{ Body: ServerControls['clock'] }>('/fixtures/clock', async ({ body }) => {
    clock.offsetMs = body.offsetMs;
    return clock;
  });

  app.get('/fixtures/database', async () => ({ databaseUrl }));
}
