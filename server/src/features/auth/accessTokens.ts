import type { JWT } from '@fastify/jwt';

import type { Actor } from './Actor';
import { findActor } from './sessionQueries';
import type { DatabaseClient } from '../../db/query';
import { UnauthenticatedError } from '../../errors';

const ACCESS_TOKEN_LIFETIME = '1h';

export interface AccessTokens {
  signToken: (sessionId: string) => string;
  /** Returns the session id. */
  verifyToken: (token: string) => string;
}

export function createAccessTokens(jwt: JWT): AccessTokens {
  return {
    signToken: (sessionId) => jwt.sign({ sid: sessionId }, { expiresIn: ACCESS_TOKEN_LIFETIME }),
    verifyToken(token) {
      try {
        return jwt.verify<{ sid: string }>(token).sid;
      } catch {
        throw new UnauthenticatedError('accessToken is malformed or expired');
      }
    },
  };
}

/** Reads the session and the role from the database, so that a revocation applies to the next request. */
export async function authenticateToken(
  client: DatabaseClient,
  accessTokens: AccessTokens,
  token: unknown,
): Promise<Actor> {
  if (typeof token !== 'string') throw new UnauthenticatedError('accessToken is missing');
  const actor = await findActor(client, accessTokens.verifyToken(token));
  if (!actor) throw new UnauthenticatedError('accessToken belongs to an ended session');
  return actor;
}
