import { INVITATION_LIFETIME_HOURS, type AgencyRole, type IssuedCode, type User } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { ConflictError } from '../../errors';
import { getUser, lockUser, updateUserRole } from '../account/queries';
import { broadcastRoleChange } from '../agencies/service';
import type { Actor } from '../auth/Actor';
import { hashToken } from '../auth/secrets';

import { generateCode } from './generateCode';
import { consumeInvitation, insertInvitation } from './invitationQueries';
import { InvalidCodeError, lockIssuer } from './service';

export function issueInvitation(context: ServerContext, actor: Actor, role: AgencyRole): Promise<IssuedCode> {
  return runInTransaction(context.pool, async (client) => {
    const agencyId = await lockIssuer(client, actor.userId);
    const { code, expiresAt } = generateCode(context.getCurrentTime(), INVITATION_LIFETIME_HOURS * 60);
    await insertInvitation(client, { codeHash: hashToken(code), issuerId: actor.userId, agencyId, role, expiresAt });
    return { code, expiresAt };
  });
}

/** Returns the agency's id. A refusal rolls the transaction back, which keeps the code usable. */
async function joinAgency(client: DatabaseClient, userId: string, code: string, now: Date): Promise<string> {
  const user = await lockUser(client, userId);
  if (user.agencyId) throw new ConflictError('ALREADY_IN_AGENCY', `userId=${userId} has agencyId=${user.agencyId}`);

  const invitation = await consumeInvitation(client, hashToken(code), now);
  if (!invitation) throw new InvalidCodeError();
  if (invitation.role === 'staff' && !user.phone) {
    throw new ConflictError('STAFF_PHONE_REQUIRED', `userId=${userId} has no phone`);
  }
  await updateUserRole(client, userId, invitation);
  return invitation.agencyId;
}

export async function redeemInvitation(context: ServerContext, { userId }: Actor, code: string): Promise<User> {
  const agencyId = await context.attemptLimiter.runAttempt(`invitation:${userId}`, () =>
    runInTransaction(context.pool, (client) => joinAgency(client, userId, code, context.getCurrentTime())),
  );
  await broadcastRoleChange(context, userId, agencyId);
  return getUser(context.pool, userId);
}
