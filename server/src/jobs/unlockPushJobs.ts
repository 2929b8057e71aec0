import { executeStatement, type DatabaseClient } from '../db/query';

/** Releases the jobs of every worker that has held a push for `minLockAgeSeconds`. graphile-worker waits 4 hours. */
export async function unlockPushJobs(client: DatabaseClient, minLockAgeSeconds: number): Promise<void> {
  await executeStatement(
    client,
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE task_identifier = 'sendPush' AND locked_at <= now() - make_interval(secs => $1)`,
    [minLockAgeSeconds],
  );
}
