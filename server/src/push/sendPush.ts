import type { ServerContext } from '../context';

import { deletePushTokens, insertPushJob, listPushTokens, type PushJob } from './queries';

/** Throws to make graphile-worker retry the job with exponential backoff. */
export async function sendPush({ pool, pushSender }: ServerContext, job: PushJob): Promise<void> {
  const tokens = await listPushTokens(pool, job.sessionIds);
  if (!pushSender || tokens.length === 0) return;

  const { invalidTokens, retryTokens } = await pushSender.send(tokens, job.title, job.body, job.route);
  await deletePushTokens(pool, invalidTokens);
  if (retryTokens.length === 0) return;
  if (retryTokens.length === tokens.length) throw new Error(`Push delivery failed for tokenCount=${tokens.length}`);

  // A separate job for the failures keeps a retry from notifying the other phones twice.
  const sessionIds = tokens.filter(({ token }) => retryTokens.includes(token)).map(({ sessionId }) => sessionId);
  await insertPushJob(pool, { ...job, sessionIds });
}
