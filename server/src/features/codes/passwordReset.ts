import {
  RESET_CODE_LIFETIME_MINUTES,
  type AuthResponse,
  type IssuedCode,
  type PasswordResetInput,
} from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { ApiError, NotFoundError } from '../../errors';
import { findCredentials, lockUser, updatePasswordHash, type Credentials } from '../account/queries';
import type { Actor } from '../auth/Actor';
import { hashPassword, hashToken } from '../auth/secrets';
import { createSession } from '../auth/service';
import { deleteUserSessions } from '../auth/sessionQueries';

import { generateCode } from './generateCode';
import {
  consumeResetCode,
  findAgencyRelation,
  upsertResetCode,
  type AgencyRelation,
  type ResetCodeIssuer,
} from './resetCodeQueries';
import { InvalidCodeError, lockIssuer } from './service';

/** Whoever issues a code can take over the account, so the account must hold nothing of another agency. */
function canAgencyResetPassword(relation: AgencyRelation | undefined): boolean {
  return relation !== undefined && relation.belongsToAgency && !relation.isAdmin && !relation.hasOtherAgency;
}

async function createResetCode(
  client: DatabaseClient,
  userId: string,
  issuer: ResetCodeIssuer,
  now: Date,
): Promise<IssuedCode> {
  const { code, expiresAt } = generateCode(now, RESET_CODE_LIFETIME_MINUTES);
  await upsertResetCode(client, { ...issuer, userId, codeHash: hashToken(code), expiresAt });
  return { code, expiresAt };
}

export function issueAgencyResetCode(context: ServerContext, actor: Actor, userId: string): Promise<IssuedCode> {
  return runInTransaction(context.pool, async (client) => {
    const agencyId = await lockIssuer(client, actor.userId);
    const relation = await findAgencyRelation(client, userId, agencyId);
    if (!relation?.belongsToAgency) throw new NotFoundError('User', userId);
    if (!canAgencyResetPassword(relation)) {
      throw new ApiError(403, 'RESET_NOT_ALLOWED', `userId=${userId} can be reset by the operator only`);
    }
    return createResetCode(client, userId, { issuerId: actor.userId, agencyId }, context.getCurrentTime());
  });
}

/** `identifier` is a normalised e-mail address or phone number. */
export async function issueOperatorResetCode(
  client: DatabaseClient,
  identifier: string,
  now: Date,
): Promise<IssuedCode> {
  const credentials = await findCredentials(client, identifier);
  if (!credentials) throw new Error(`No account has identifier=${identifier}`);
  return createResetCode(client, credentials.user.id, { issuerId: null, agencyId: null }, now);
}

async function redeemResetCode(context: ServerContext, input: PasswordResetInput): Promise<Credentials> {
  // Hashing first gives an unknown identifier about the same response time as a wrong code.
  const passwordHash = await hashPassword(input.newPassword);
  return runInTransaction(context.pool, async (client) => {
    const credentials = await findCredentials(client, input.identifier);
    if (!credentials) throw new InvalidCodeError();
    const user = await lockUser(client, credentials.user.id);

    const codeHash = hashToken(input.code);
    const issuer = await consumeResetCode(client, { userId: user.id, codeHash }, context.getCurrentTime());
    if (!issuer) throw new InvalidCodeError();
    if (issuer.agencyId && !canAgencyResetPassword(await findAgencyRelation(client, user.id, issuer.agencyId))) {
      throw new InvalidCodeError();
    }

    await updatePasswordHash(client, user.id, passwordHash);
    await deleteUserSessions(client, user.id);
    return { user, passwordHash };
  });
}

/** Ends every login of the account, and starts a new one. */
export async function resetPassword(context: ServerContext, input: PasswordResetInput): Promise<AuthResponse> {
  const credentials = await context.attemptLimiter.runAttempt(`reset:${input.identifier}`, () =>
    redeemResetCode(context, input),
  );
  await context.realtime.syncUserAccess([credentials.user.id]);
  return createSession(context, credentials);
}
