import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { ServerContext } from '../context';
import { isConnectionError } from '../db/isConnectionError';

import { JOB_DEFINITIONS } from './jobDefinitions';
import { unlockPushJobs } from './unlockPushJobs';

const CONCURRENT_JOB_COUNT = 3;
/** Twice the timeout of a request to the push gateway. */
const PUSH_LOCK_TIMEOUT_SECONDS = 60;
const UNLOCK_INTERVAL_MS = 5000;

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function getWorkerOptions(context: ServerContext): RunnerOptions {
  const tasks = Object.entries(JOB_DEFINITIONS).map(([name, job]) => [
    name,
    // Only this server enqueues jobs, so a payload has the type that its job declares.
    (payload: never) => job.run(context, payload),
  ]);
  return {
    pgPool: context.pool,
    taskList: Object.fromEntries(tasks),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[LOG_METHODS[level]](message)),
  };
}

export async function startJobWorker(context: ServerContext): Promise<Pick<Runner, 'stop'>> {
  const { pool, logger } = context;
  const cronItems = Object.entries(JOB_DEFINITIONS).flatMap(([task, { schedule }]) =>
    schedule ? [{ task, match: schedule }] : [],
  );

  function logConnectionError(error: unknown): void {
    if (!isConnectionError(error)) throw error;
    logger.error({ err: error }, 'Background statement failed');
  }

  // The server is a single process, so any lock that exists now belongs to a process that was killed.
  await unlockPushJobs(pool, 0);
  // graphile-worker does not await the statement that records a job's result. In a database outage, that
  // statement's rejection would end the process, and its job stays locked.
  process.on('unhandledRejection', logConnectionError);
  const runner = await run({ ...getWorkerOptions(context), parsedCronItems: parseCronItems(cronItems) });
  const unlockTimer = setInterval(
    () => unlockPushJobs(pool, PUSH_LOCK_TIMEOUT_SECONDS).catch(logConnectionError),
    UNLOCK_INTERVAL_MS,
  );

  return {
    stop() {
      clearInterval(unlockTimer);
      return runner.stop();
    },
  };
}
