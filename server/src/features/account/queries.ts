import type { User } from '@qafila/domain';

import { queryOptionalRow, type DatabaseClient } from '../../db/query';
import { ConflictError, NotFoundError } from '../../errors';

const USER_COLUMNS = `id, full_name AS "fullName", email, phone, role, agency_id AS "agencyId", locale,
  created_at AS "createdAt"`;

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
  if (!insertedUser) throw new ConflictError('IDENTIFIER_TAKEN', 'email or phone belongs to another account');
  return insertedUser;
}

export async function getUser(client: DatabaseClient, userId: string): Promise<User> {
  const user = await queryOptionalRow<User>(client, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  if (!user) throw new NotFoundError('User', userId);
  return user;
}

/** `identifier` is a normalised e-mail address or phone number. */
export async function findCredentials(
  client: DatabaseClient,
  identifier: string,
): Promise<{ user: User; passwordHash: string } | undefined> {
  const row = await queryOptionalRow<User & { passwordHash: string }>(
    client,
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1 OR phone = $1`,
    [identifier],
  );
  if (!row) return undefined;
  const { passwordHash, ...user } = row;
  return { user, passwordHash };
}
