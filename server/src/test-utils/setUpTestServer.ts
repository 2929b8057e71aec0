import { createDevServer, type DevServerOptions } from '@qafila/dev/server/createDevServer';
import { createFakePushSender, type FakePushSender } from '@qafila/dev/server/createFakePushSender';
import type { TestApi } from '@qafila/dev/testing';
import { createInProcessApi } from '@qafila/dev/testing/createInProcessApi';
import { registerFixtureRoutes } from '@qafila/dev/testing/registerFixtureRoutes';
import { runOnce } from 'graphile-worker';
import { afterEach, beforeAll, vi } from 'vitest';

import type { Server } from '../app';
import { getWorkerOptions } from '../jobs/startJobWorker';

import { copyTemplateDatabase } from './copyTemplateDatabase';
import { WAIT_OPTIONS } from './waitOptions';

export interface TestServer extends Server, TestApi {
  url: string;
  databaseUrl: string;
  pushSender: FakePushSender;
  /** No worker runs in the background; this processes the jobs that are due. */
  runPendingJobs: () => Promise<void>;
  /** Moves the server's clock forward until the end of the test. */
  advanceClock: (durationMs: number) => void;
  /** Sets the server's clock to noon in Saudi Arabia on `date`, until the end of the test. */
  setDate: (date: string) => void;
}

async function runPendingJobs({ context }: Server): Promise<void> {
  await runOnce(getWorkerOptions(context));
  // runOnce does not await the statement that records a job's result and releases its lock.
  const sql = 'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL';
  await vi.waitUntil(async () => (await context.pool.query(sql)).rowCount === 0, WAIT_OPTIONS);
}

/** Gives the test file a server on an empty database. The returned object is filled in before the first test. */
export function setUpTestServer(options: DevServerOptions = {}): TestServer {
  const testServer = {} as TestServer;
  let clockOffsetMs = 0;

  beforeAll(async () => {
    const { databaseUrl, dropTestDatabase } = await copyTemplateDatabase();
    const pushSender = createFakePushSender();
    const server = await createDevServer(databaseUrl, {
      pushSender,
      getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
      extendApp: registerFixtureRoutes,
      ...options,
    });
    Object.assign(testServer, server, createInProcessApi(server), {
      url: await server.app.listen({ host: '127.0.0.1', port: 0 }),
      databaseUrl,
      pushSender,
      runPendingJobs: () => runPendingJobs(server),
      advanceClock: (durationMs: number) => void (clockOffsetMs += durationMs),
      setDate: (date: string) => void (clockOffsetMs = Date.parse(`${date}T12:00:00+03:00`) - Date.now()),
    });

    return async () => {
      await server.app.close();
      await dropTestDatabase();
    };
  });
  afterEach(() => void (clockOffsetMs = 0));

  return testServer;
}
