import type { JWT } from '@fastify/jwt';
import type { Pool } from 'pg';

import { createBatchLoader } from '../../db/batching';
import { UnauthenticatedError } from '../../errors';

import type { Actor } from './Actor';
import { findActors } from './sessionQueries';

const ACCESS_TOKEN_LIFETIME = '1h';

export interface AccessTokens {
  signToken: (sessionId: string) => string;
  /** Reads the session and the role from the database, so that a revocation applies to the next request. */
  authenticateSession: (sessionId: string) => Promise<Actor>;
  /** Verifies `token`, and authenticates its session. */
  authenticateToken: (token: unknown) => Promise<Actor>;
}

export function createAccessTokens(jwt: JWT, pool: Pool): AccessTokens {
  const loadActor = createBatchLoader((sessionIds: readonly string[]) => findActors(pool, sessionIds));

  /** Returns the session id. */
  function verifyToken(token: string): string {
    try {
      return jwt.verify<{ sid: string }>(token).sid;
    } catch {
      throw new UnauthenticatedError('accessToken is malformed or expired');
    }
  }

  async function authenticateSession(sessionId: string): Promise<Actor> {
    const actor = await loadActor(sessionId);
    if (!actor) throw new UnauthenticatedError('accessToken belongs to an ended session');
    return actor;
  }

  return {
    signToken: (sessionId) => jwt.sign({ sid: sessionId }, { expiresIn: ACCESS_TOKEN_LIFETIME }),
    authenticateSession,
    async authenticateToken(token) {
      if (typeof token !== 'string') throw new UnauthenticatedError('accessToken is missing');
      return authenticateSession(verifyToken(token));
    },
  };
}
