import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { ServerContext } from '../context';
import { JOB_DEFINITIONS } from './jobDefinitions';

const CONCURRENT_JOB_COUNT = 3;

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

export function startJobWorker(context: ServerContext): Promise<Runner> {
  const cronItems = Object.entries(JOB_DEFINITIONS).flatMap(([task, { schedule }]) =>
    schedule ? [{ task, match: schedule }] : [],
  );
  return run({ ...getWorkerOptions(context), parsedCronItems: parseCronItems(cronItems) });
}
