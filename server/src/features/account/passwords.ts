import type { PasswordChangeInput } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { ApiError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { hashPassword, verifyPassword } from '../auth/secrets';
import { deleteOtherSessions } from '../auth/sessionQueries';
import { deleteResetCode } from '../codes/resetCodeQueries';

import { findPasswordHash, lockUser, updatePasswordHash } from './queries';

/** The status is 403, because a client treats 401 as an expired token and repeats the request. */
class IncorrectPasswordError extends ApiError {
  constructor(userId: string) {
    super(403, 'INCORRECT_PASSWORD', `password does not match userId=${userId}`);
  }
}

/** Returns the stored hash that `password` matches. */
export async function assertCurrentPassword(context: ServerContext, userId: string, password: string): Promise<string> {
  const passwordHash = await findPasswordHash(context.pool, userId);
  return context.attemptLimiter.runAttempt(`password:${userId}`, async () => {
    if (!passwordHash || !(await verifyPassword(passwordHash, password))) throw new IncorrectPasswordError(userId);
    return passwordHash;
  });
}

export async function changePassword(context: ServerContext, actor: Actor, input: PasswordChangeInput): Promise<void> {
  const { userId } = actor;
  const verifiedHash = await assertCurrentPassword(context, userId, input.currentPassword);
  const newHash = await hashPassword(input.newPassword);
  await runInTransaction(context.pool, async (client) => {
    await lockUser(client, userId);
    // A change or reset that committed during the hashing has ended this login.
    if ((await findPasswordHash(client, userId)) !== verifiedHash) throw new IncorrectPasswordError(userId);

    await updatePasswordHash(client, userId, newHash);
    await deleteResetCode(client, userId);
    await deleteOtherSessions(client, actor);
  });
  await context.realtime.syncUserAccess([userId]);
}
