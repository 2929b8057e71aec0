import type { HelpAlertKey, HelpEvent } from '@qafila/domain';

import { executeStatement, queryRows, type DatabaseClient } from '../../db/query';
import { ACTIVE_WINDOW_CONDITION, type TourDay } from '../locations/activeWindow';

const SELECT_HELP_EVENTS = `
  SELECT help_events.id, tour_id AS "tourId", requester_id AS "requesterId", alert_id AS "alertId", type,
    sender_id AS "senderId", users.full_name AS "senderName", position, at, via
  FROM help_events JOIN users ON users.id = sender_id`;

const ALERT_KEY_COLUMNS = 'tour_id, requester_id, alert_id';

/** Returns false for a duplicate: the same id, or the same sender and type on the same alert. */
export async function insertHelpEvent(client: DatabaseClient, event: Omit<HelpEvent, 'senderName'>): Promise<boolean> {
  const { id, tourId, requesterId, alertId, type, senderId, position, at, via } = event;
  const rowCount = await executeStatement(
    client,
    `INSERT INTO help_events (id, tour_id, requester_id, alert_id, type, sender_id, position, at, via)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [id, tourId, requesterId, alertId, type, senderId, position, at, via],
  );
  return rowCount > 0;
}

export function listAlertEvents(client: DatabaseClient, key: HelpAlertKey): Promise<HelpEvent[]> {
  return queryRows(client, `${SELECT_HELP_EVENTS} WHERE tour_id = $1 AND requester_id = $2 AND alert_id = $3`, [
    key.tourId,
    key.requesterId,
    key.alertId,
  ]);
}

/** Returns none outside the active window. */
export function listHelpEvents(
  client: DatabaseClient,
  { tourId, today }: TourDay,
  requesterIds: string[],
): Promise<HelpEvent[]> {
  return queryRows(
    client,
    `${SELECT_HELP_EVENTS} WHERE tour_id = $1 AND requester_id = ANY($3) AND ${ACTIVE_WINDOW_CONDITION} ORDER BY at`,
    [tourId, today, requesterIds],
  );
}

/** Returns the tour's assigned staff and its agency's admins. */
export async function listSupervisorIds(client: DatabaseClient, tourId: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    client,
    `SELECT user_id AS "userId" FROM tour_members WHERE tour_id = $1 AND role <> 'pilgrim'`,
    [tourId],
  );
  return rows.map(({ userId }) => userId);
}

/** An expired `close` is deleted with its whole alert, which would otherwise be open again. */
export async function deleteHelpEventsBefore(client: DatabaseClient, cutoff: Date): Promise<void> {
  await executeStatement(
    client,
    `DELETE FROM help_events
     WHERE at < $1
       OR (${ALERT_KEY_COLUMNS}) IN (SELECT ${ALERT_KEY_COLUMNS} FROM help_events WHERE type = 'close' AND at < $1)`,
    [cutoff],
  );
}

/** Call before deleting the user: the foreign key deletes only their `close` events, which would reopen the alerts. */
export async function deleteAlertsClosedByUser(client: DatabaseClient, userId: string): Promise<void> {
  await executeStatement(
    client,
    `DELETE FROM help_events
     WHERE (${ALERT_KEY_COLUMNS}) IN (SELECT ${ALERT_KEY_COLUMNS} FROM help_events WHERE type = 'close' AND sender_id = $1)`,
    [userId],
  );
}
