import type { ProfileInput, User } from '@qafila/domain';
import { DatabaseError } from 'pg';

import { executeStatement, queryOptionalRow, queryRow, type DatabaseClient } from '../../db/query';
import { ConflictError, NotFoundError } from '../../errors';

const USER_COLUMNS = `id, full_name AS "fullName", email, phone, role, agency_id AS "agencyId", locale,
  created_at AS "createdAt"`;

const UNIQUE_VIOLATION_CODE = '23505';

class IdentifierTakenError extends ConflictError {
  constructor() {
    super('IDENTIFIER_TAKEN', 'email or phone belongs to another account');
  }
}

export interface Credentials {
  user: User;
  passwordHash: string;
}

export type NewUser = Omit<User, 'id' | 'createdAt'> & { passwordHash: string };

export async function insertUser(client: DatabaseClient, user: NewUser): Promise<User> {
  const insertedUser = await queryOptionalRow<User>(
    client,
    `INSERT INTO users (full_name, email, phone, password_hash, role, agency_id, locale)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [user.fullName, user.email, user.phone, user.passwordHash, user.role, user.agencyId, user.locale],
  );
  if (!insertedUser) throw new IdentifierTakenError();
  return insertedUser;
}

export async function getUser(client: DatabaseClient, userId: string): Promise<User> {
  const user = await queryOptionalRow<User>(client, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  if (!user) throw new NotFoundError('User', userId);
  return user;
}

/** `identifier` is a normalised e-mail address or phone number. */
export async function findCredentials(client: DatabaseClient, identifier: string): Promise<Credentials | undefined> {
  const row = await queryOptionalRow<User & { passwordHash: string }>(
    client,
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1 OR phone = $1`,
    [identifier],
  );
  if (!row) return undefined;
  const { passwordHash, ...user } = row;
  return { user, passwordHash };
}

/** Serialises changes to a user's profile, role and assignments. Lock order is agency, user, tours. */
export async function lockUser(client: DatabaseClient, userId: string): Promise<User> {
  const user = await queryOptionalRow<User>(
    client,
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  if (!user) throw new NotFoundError('User', userId);
  return user;
}

export async function findPasswordHash(client: DatabaseClient, userId: string): Promise<string | undefined> {
  const row = await queryOptionalRow<{ passwordHash: string }>(
    client,
    'SELECT password_hash AS "passwordHash" FROM users WHERE id = $1',
    [userId],
  );
  return row?.passwordHash;
}

export async function updatePasswordHash(client: DatabaseClient, userId: string, passwordHash: string): Promise<void> {
  await executeStatement(client, 'UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

export async function updateUserProfile(client: DatabaseClient, userId: string, profile: ProfileInput): Promise<User> {
  try {
    return await queryRow<User>(
      client,
      `UPDATE users SET (full_name, email, phone, locale) = ($2, $3, $4, $5) WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, profile.fullName, profile.email, profile.phone, profile.locale],
    );
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNIQUE_VIOLATION_CODE) throw new IdentifierTakenError();
    throw error;
  }
}

export async function updateUserRole(
  client: DatabaseClient,
  userId: string,
  { role, agencyId }: Pick<User, 'role' | 'agencyId'>,
): Promise<void> {
  await executeStatement(client, 'UPDATE users SET role = $2, agency_id = $3 WHERE id = $1', [userId, role, agencyId]);
}

export async function deleteUser(client: DatabaseClient, userId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM users WHERE id = $1', [userId]);
}
