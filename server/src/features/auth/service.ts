import {
  isEmailIdentifier,
  type AuthResponse,
  type AuthTokens,
  type LoginInput,
  type SignupInput,
} from '@qafila/domain';

import type { ServerContext } from '../../context';
import { ApiError, UnauthenticatedError } from '../../errors';
import { findCredentials, insertUser, type Credentials } from '../account/queries';

import type { Actor } from './Actor';
import { generateRefreshToken, hashPassword, hashToken, verifyPassword } from './secrets';
import {
  deleteExpiredSessions,
  deleteSession,
  deleteSessionByToken,
  insertSession,
  renewSession,
} from './sessionQueries';

class InvalidCredentialsError extends ApiError {
  constructor() {
    super(401, 'INVALID_CREDENTIALS', 'identifier and password do not match an account');
  }
}

/** Throws when the password has changed, or the account has been deleted, since `credentials` were read. */
export async function createSession(context: ServerContext, credentials: Credentials): Promise<AuthResponse> {
  const refreshToken = generateRefreshToken();
  const session = await insertSession(context.pool, credentials, hashToken(refreshToken), context.getCurrentTime());
  if (!session) throw new InvalidCredentialsError();
  return { accessToken: context.accessTokens.signToken(session.id), refreshToken, user: credentials.user };
}

export async function signUpPilgrim(context: ServerContext, input: SignupInput): Promise<AuthResponse> {
  const isEmail = isEmailIdentifier(input.identifier);
  const passwordHash = await hashPassword(input.password);
  const user = await insertUser(context.pool, {
    fullName: input.fullName,
    email: isEmail ? input.identifier : null,
    phone: isEmail ? null : input.identifier,
    passwordHash,
    role: 'pilgrim',
    agencyId: null,
    locale: input.locale,
  });
  return createSession(context, { user, passwordHash });
}

export async function logInUser(context: ServerContext, { identifier, password }: LoginInput): Promise<AuthResponse> {
  const credentials = await findCredentials(context.pool, identifier);
  const verifiedCredentials = await context.attemptLimiter.runAttempt(`login:${identifier}`, async () => {
    const isPasswordValid = await verifyPassword(credentials?.passwordHash, password);
    if (!credentials || !isPasswordValid) throw new InvalidCredentialsError();
    return credentials;
  });
  return createSession(context, verifiedCredentials);
}

/** The refresh token is not rotated, so a refresh whose response was lost can be repeated. */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<AuthTokens> {
  const session = await renewSession(context.pool, hashToken(refreshToken), context.getCurrentTime());
  if (!session) throw new UnauthenticatedError('refreshToken is unknown or expired');
  return { accessToken: context.accessTokens.signToken(session.id), refreshToken };
}

export async function endSession({ pool, realtime }: ServerContext, actor: Actor): Promise<void> {
  await deleteSession(pool, actor.sessionId);
  await realtime.syncUserAccess([actor.userId]);
}

/** Idempotent: an unknown `refreshToken` belongs to a login that has already ended. */
export async function revokeSession({ pool, realtime }: ServerContext, refreshToken: string): Promise<void> {
  const session = await deleteSessionByToken(pool, hashToken(refreshToken));
  if (session) await realtime.syncUserAccess([session.userId]);
}

export function purgeExpiredSessions({ pool, getCurrentTime }: ServerContext): Promise<void> {
  return deleteExpiredSessions(pool, getCurrentTime());
}
