import type { RelayDevice } from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRows, type DatabaseClient } from '../../db/query';

const DEVICE_COLUMNS = `device_keys.id, public_key AS "publicKey", users.id AS "userId", full_name AS "fullName",
  tour_members.role, staff_role IS NOT NULL AS "isAssignedStaff"`;
const MEMBER_DEVICES = `device_keys
  JOIN sessions ON sessions.id = session_id
  JOIN users ON users.id = sessions.user_id
  JOIN tour_members ON tour_members.user_id = users.id`;

/** Returns false when the login already has `publicKey`. */
export async function upsertDeviceKey(client: DatabaseClient, sessionId: string, publicKey: string): Promise<boolean> {
  const rowCount = await executeStatement(
    client,
    `INSERT INTO device_keys (session_id, public_key) SELECT id, $2 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (session_id) DO UPDATE SET public_key = $2 WHERE device_keys.public_key <> $2`,
    [sessionId, publicKey],
  );
  return rowCount > 0;
}

export async function deleteOldestDeviceKeys(
  client: DatabaseClient,
  userId: string,
  maxKeyCount: number,
): Promise<void> {
  await executeStatement(
    client,
    `DELETE FROM device_keys WHERE id IN (
       SELECT device_keys.id FROM device_keys JOIN sessions ON sessions.id = session_id
       WHERE user_id = $1 ORDER BY device_keys.created_at DESC OFFSET $2)`,
    [userId, maxKeyCount],
  );
}

export async function findSessionDeviceId(client: DatabaseClient, sessionId: string): Promise<string | undefined> {
  const sql = 'SELECT id FROM device_keys WHERE session_id = $1';
  return (await queryOptionalRow<{ id: string }>(client, sql, [sessionId]))?.id;
}

/** Returns the login's device once for each tour of its user. */
export function listSessionDevices(
  client: DatabaseClient,
  { userId, sessionId }: { userId: string; sessionId: string },
): Promise<(RelayDevice & { tourId: string })[]> {
  return queryRows(
    client,
    `SELECT tour_id AS "tourId", ${DEVICE_COLUMNS} FROM ${MEMBER_DEVICES} WHERE users.id = $1 AND session_id = $2`,
    [userId, sessionId],
  );
}

export function listTourDevices(client: DatabaseClient, tourId: string): Promise<RelayDevice[]> {
  return queryRows(client, `SELECT ${DEVICE_COLUMNS} FROM ${MEMBER_DEVICES} WHERE tour_id = $1 ORDER BY 1`, [tourId]);
}

/** Returns undefined when the device's login has ended or its user is not a member of the tour. */
export function findTourDevice(
  client: DatabaseClient,
  tourId: string,
  deviceId: string,
): Promise<RelayDevice | undefined> {
  const sql = `SELECT ${DEVICE_COLUMNS} FROM ${MEMBER_DEVICES} WHERE tour_id = $1 AND device_keys.id = $2`;
  return queryOptionalRow(client, sql, [tourId, deviceId]);
}
