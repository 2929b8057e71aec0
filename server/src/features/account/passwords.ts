import type { PasswordChangeInput } from '@qafila/domain';

import { findPasswordHash, updatePasswordHash } from './queries';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { ApiError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { hashPassword, verifyPassword } from '../auth/secrets';
import { deleteOtherSessions } from '../auth/sessionQueries';
import { deleteResetCode } from '../codes/resetCodeQueries';

/** Answers 403, because a client treats 401 as an expired token and repeats the request. */
export async function assertCurrentPassword(context: ServerContext, userId: string, password: string): Promise<void> {
  const passwordHash = await findPasswordHash(context.pool, userId);
  await context.attemptLimiter.runAttempt(`password:${userId}`, async () => {
    if (!(await verifyPassword(passwordHash, password))) {
      throw new ApiError(403, 'INCORRECT_PASSWORD', `password does not match userId=${userId}`);
    }
  });
}

export async function changePassword(context: ServerContext, actor: Actor, input: PasswordChangeInput): Promise<void> {
  await assertCurrentPassword(context, actor.userId, input.currentPassword);
  const passwordHash = await hashPassword(input.newPassword);
  await runInTransaction(context.pool, async (client) => {
    await updatePasswordHash(client, actor.userId, passwordHash);
    await deleteResetCode(client, actor.userId);
    await deleteOtherSessions(client, actor);
  });
  await context.realtime.syncUserAccess([actor.userId]);
}
