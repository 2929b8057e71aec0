import {
  WINDOW_DAYS_AFTER_END,
  WINDOW_DAYS_BEFORE_START,
  type CalendarDate,
  type LocationPing,
  type VisibleMember,
} from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRow, queryRows, type DatabaseClient } from '../../db/query';

/** isInActiveWindow as an SQL condition on the tour id in $1 and the date in $2. */
export const ACTIVE_WINDOW_CONDITION = `EXISTS (
  SELECT FROM tours
  WHERE id = $1 AND status <> 'draft'
    AND $2::date BETWEEN start_date - ${WINDOW_DAYS_BEFORE_START} AND end_date + ${WINDOW_DAYS_AFTER_END})`;

export interface TourDay {
  tourId: string;
  today: CalendarDate;
}

export async function isTourInActiveWindow(client: DatabaseClient, { tourId, today }: TourDay): Promise<boolean> {
  const row = await queryRow<{ isActive: boolean }>(client, `SELECT ${ACTIVE_WINDOW_CONDITION} AS "isActive"`, [
    tourId,
    today,
  ]);
  return row.isActive;
}

export interface PingInsertion {
  isAssignedStaff: boolean;
  /** The inserted ping that is now the sender's last position; null when all were duplicates or late. */
  lastPingId: string | null;
}

/**
 * Authorises and stores one sender's pings in one statement. Stores nothing and returns undefined unless the
 * sender is a member and the tour is in its active window.
 */
export function insertPings(
  client: DatabaseClient,
  { tourId, today }: TourDay,
  senderId: string,
  pings: LocationPing[],
): Promise<PingInsertion | undefined> {
  return queryOptionalRow(
    client,
    `WITH sender AS (
       SELECT staff_role FROM tour_members WHERE tour_id = $1 AND user_id = $3 AND ${ACTIVE_WINDOW_CONDITION} LIMIT 1
     ), previous_ping AS (
       SELECT at FROM location_pings WHERE user_id = $3 AND tour_id = $1 ORDER BY at DESC LIMIT 1
     ), inserted_pings AS (
       INSERT INTO location_pings (id, user_id, tour_id, lat, lng, accuracy_m, at, via)
       SELECT id, $3, $1, lat, lng, "accuracyM", at, via
       FROM sender, json_to_recordset($4)
         AS pings (id uuid, lat float8, lng float8, "accuracyM" float8, at timestamptz, via text)
       ON CONFLICT (id) DO NOTHING
       RETURNING id, at
     )
     SELECT staff_role IS NOT NULL AS "isAssignedStaff",
       (SELECT id FROM inserted_pings WHERE at > ALL (TABLE previous_ping) ORDER BY at DESC LIMIT 1) AS "lastPingId"
     FROM sender`,
    [tourId, today, senderId, JSON.stringify(pings)],
  );
}

/** Without `canSeeEveryone`, only assigned staff are visible. */
export function listVisibleMembers(
  client: DatabaseClient,
  tourId: string,
  canSeeEveryone: boolean,
): Promise<VisibleMember[]> {
  return queryRows(
    client,
    `SELECT users.id AS "userId", full_name AS "fullName", phone, coalesce(staff_role, members.role) AS role
     FROM tour_members members JOIN users ON users.id = members.user_id
     WHERE tour_id = $1 AND ($2 OR staff_role IS NOT NULL)
     ORDER BY staff_role DESC NULLS LAST, full_name, users.id`,
    [tourId, canSeeEveryone],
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
