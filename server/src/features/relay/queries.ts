import { executeStatement, queryOptionalRow, queryRow, type DatabaseClient } from '../../db/query';

export interface RelaySecret {
  secret: Buffer;
  keyVersion: number;
}

export interface KeyHolders {
  memberIds: string[];
  staffIds: string[];
}

const SECRET_COLUMNS = 'secret, key_version AS "keyVersion"';

export function findRelaySecret(client: DatabaseClient, tourId: string): Promise<RelaySecret | undefined> {
  return queryOptionalRow(client, `SELECT ${SECRET_COLUMNS} FROM relay_secrets WHERE tour_id = $1`, [tourId]);
}

/** Stores `initialSecret` if the tour has none. The no-op update locks and returns an existing row. */
export function lockRelaySecret(
  client: DatabaseClient,
  tourId: string,
  initialSecret: Buffer,
): Promise<RelaySecret & KeyHolders> {
  return queryRow(
    client,
    `INSERT INTO relay_secrets (tour_id, secret) VALUES ($1, $2)
     ON CONFLICT (tour_id) DO UPDATE SET secret = relay_secrets.secret
     RETURNING ${SECRET_COLUMNS}, member_ids AS "memberIds", staff_ids AS "staffIds"`,
    [tourId, initialSecret],
  );
}

export function getCurrentKeyHolders(client: DatabaseClient, tourId: string): Promise<KeyHolders> {
  return queryRow(
    client,
    `WITH members AS (SELECT user_id, role FROM tour_members WHERE tour_id = $1)
     SELECT ARRAY(SELECT user_id FROM members) AS "memberIds",
       ARRAY(SELECT user_id FROM members WHERE role <> 'pilgrim') AS "staffIds"`,
    [tourId],
  );
}

export async function updateKeyHolders(
  client: DatabaseClient,
  tourId: string,
  keyVersion: number,
  { memberIds, staffIds }: KeyHolders,
): Promise<void> {
  await executeStatement(
    client,
    'UPDATE relay_secrets SET key_version = $2, member_ids = $3, staff_ids = $4 WHERE tour_id = $1',
    [tourId, keyVersion, memberIds, staffIds],
  );
}
