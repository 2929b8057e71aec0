import { executeStatement, queryOptionalRow, queryRowPerKey, type DatabaseClient } from '../../db/query';
import type { Credentials } from '../account/queries';

import type { Actor } from './Actor';

const SESSION_IDLE_TIMEOUT = `interval '180 days'`;

export function findActors(client: DatabaseClient, sessionIds: readonly string[]): Promise<(Actor | undefined)[]> {
  return queryRowPerKey(
    client,
    `SELECT users.id AS "userId", sessions.id AS "sessionId", users.role, users.agency_id AS "agencyId"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.id = key.id`,
    'id uuid',
    sessionIds.map((id) => ({ id })),
  );
}

/**
 * Returns undefined unless the user still has `passwordHash`. The row lock makes a concurrent password change
 * wait, and then delete this session too.
 */
export function insertSession(
  client: DatabaseClient,
  { user, passwordHash }: Credentials,
  refreshTokenHash: Buffer,
  now: Date,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    client,
    `INSERT INTO sessions (user_id, refresh_token_hash, refreshed_at)
     SELECT id, $3, $4 FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE
     RETURNING id`,
    [user.id, passwordHash, refreshTokenHash, now],
  );
}

/** Restarts the idle timeout. Returns undefined for an unknown or expired token. */
export function renewSession(
  client: DatabaseClient,
  refreshTokenHash: Buffer,
  now: Date,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    client,
    `UPDATE sessions SET refreshed_at = $2
     WHERE refresh_token_hash = $1 AND refreshed_at > $2::timestamptz - ${SESSION_IDLE_TIMEOUT}
     RETURNING id`,
    [refreshTokenHash, now],
  );
}

export async function deleteSession(client: DatabaseClient, sessionId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteExpiredSessions(client: DatabaseClient, now: Date): Promise<void> {
  await executeStatement(
    client,
    `DELETE FROM sessions WHERE refreshed_at <= $1::timestamptz - ${SESSION_IDLE_TIMEOUT}`,
    [now],
  );
}

export async function deleteUserSessions(client: DatabaseClient, userId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteOtherSessions(client: DatabaseClient, { userId, sessionId }: Actor): Promise<void> {
  await executeStatement(client, 'DELETE FROM sessions WHERE user_id = $1 AND id <> $2', [userId, sessionId]);
}

export function deleteSessionByToken(
  client: DatabaseClient,
  refreshTokenHash: Buffer,
): Promise<{ userId: string } | undefined> {
  return queryOptionalRow(client, 'DELETE FROM sessions WHERE refresh_token_hash = $1 RETURNING user_id AS "userId"', [
    refreshTokenHash,
  ]);
}
