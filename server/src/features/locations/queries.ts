import { type CalendarDate, type LocationPing, type VisibleMember } from '@qafila/domain';

import { executeStatement, queryRows, type DatabaseClient } from '../../db/query';

import { ACTIVE_WINDOW_CONDITION, buildActiveWindowCondition, type TourDay } from './activeWindow';

export interface ReceivedPing extends LocationPing {
  /** The date of receipt in Saudi Arabia. */
  today: CalendarDate;
}

export interface PingInsertion {
  /** False unless the sender is a member and the tour is in its active window. */
  isAccepted: boolean;
  isAssignedStaff: boolean;
  /** False for a duplicate, and for a ping that is not newer than the sender's previously stored position. */
  isNewPosition: boolean;
}

/** Authorises and stores the pings of any senders in one statement. Returns a result for each ping, in order. */
export function insertPings(client: DatabaseClient, pings: readonly ReceivedPing[]): Promise<PingInsertion[]> {
  // Inserting in the order of the ids prevents a deadlock between statements that hold the same pings.
  return queryRows(
    client,
    `WITH pings AS (
       SELECT * FROM ROWS FROM (json_to_recordset($1) AS (
         id uuid, "userId" uuid, "tourId" uuid, lat float8, lng float8, "accuracyM" float8, at timestamptz, via text,
         today date
       )) WITH ORDINALITY
     ), accepted_pings AS (
       SELECT pings.*, staff_role, row_number() OVER (PARTITION BY id ORDER BY ordinality) = 1 AS is_first_copy
       FROM pings, LATERAL (
         SELECT staff_role FROM tour_members
         WHERE tour_id = "tourId" AND user_id = "userId" AND ${buildActiveWindowCondition('"tourId"', 'today')}
         LIMIT 1
       ) sender
     ), inserted_pings AS (
       INSERT INTO location_pings (id, user_id, tour_id, lat, lng, accuracy_m, at, via)
       SELECT id, "userId", "tourId", lat, lng, "accuracyM", at, via FROM accepted_pings WHERE is_first_copy ORDER BY id
       ON CONFLICT (id) DO NOTHING
       RETURNING id
     )
     SELECT accepted.id IS NOT NULL AS "isAccepted", staff_role IS NOT NULL AS "isAssignedStaff",
       (is_first_copy AND pings.id IN (TABLE inserted_pings) AND pings.at > ALL (
         SELECT at FROM location_pings WHERE user_id = pings."userId" AND tour_id = pings."tourId" ORDER BY at DESC LIMIT 1
       )) IS TRUE AS "isNewPosition"
     FROM pings LEFT JOIN accepted_pings accepted USING (ordinality)
     ORDER BY ordinality`,
    [JSON.stringify(pings)],
  );
}

/** Without `canSuperviseMembers`, only assigned staff are visible. */
export function listVisibleMembers(
  client: DatabaseClient,
  tourId: string,
  canSuperviseMembers: boolean,
): Promise<VisibleMember[]> {
  return queryRows(
    client,
    `SELECT users.id AS "userId", full_name AS "fullName", phone, coalesce(staff_role, members.role) AS role
     FROM tour_members members JOIN users ON users.id = members.user_id
     WHERE tour_id = $1 AND ($2 OR staff_role IS NOT NULL)
     ORDER BY staff_role DESC NULLS LAST, full_name, users.id`,
    [tourId, canSuperviseMembers],
  );
}

/** Reads one ping per user. Returns none outside the active window. */
export function listLastPings(
  client: DatabaseClient,
  { tourId, today }: TourDay,
  userIds: string[],
): Promise<LocationPing[]> {
  return queryRows(
    client,
    `SELECT last_ping.* FROM unnest($3::uuid[]) AS member_id, LATERAL (
       SELECT id, user_id AS "userId", tour_id AS "tourId", lat, lng, accuracy_m AS "accuracyM", at, via
       FROM location_pings WHERE user_id = member_id AND tour_id = $1 ORDER BY at DESC LIMIT 1
     ) last_ping
     WHERE ${ACTIVE_WINDOW_CONDITION}`,
    [tourId, today, userIds],
  );
}

export async function deletePingsBefore(client: DatabaseClient, cutoff: Date): Promise<void> {
  await executeStatement(client, 'DELETE FROM location_pings WHERE at < $1', [cutoff]);
}
