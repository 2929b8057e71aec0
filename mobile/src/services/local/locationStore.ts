/* Other members' last pings, and the help events that the server or another phone has delivered. */
import { getLocationRetentionCutoff, type HelpEvent, type LocationPing } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';
import type { SqlValue } from '../device/sqlite/Sqlite';

/** Each topic is its table's name. */
export const LAST_PINGS_TOPIC = 'last_pings';
export const HELP_EVENTS_TOPIC = 'help_events';

/** An older ping never replaces a newer one. */
export function storeLastPings(database: AccountDatabase, pings: LocationPing[]): void {
  database.runInTransaction(() => {
    for (const ping of pings) {
      database.executeStatement(
        `INSERT INTO last_pings (tour_id, user_id, at_ms, ping) VALUES (?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET at_ms = excluded.at_ms, ping = excluded.ping WHERE excluded.at_ms > at_ms`,
        [ping.tourId, ping.userId, Date.parse(ping.at), JSON.stringify(ping)],
      );
    }
  });
  database.notifyChange(LAST_PINGS_TOPIC);
}

export function readLastPings(database: AccountDatabase, tourId: string): LocationPing[] {
  const rows = database.queryRows<{ ping: string }>('SELECT ping FROM last_pings WHERE tour_id = ?', [tourId]);
  return rows.map(({ ping }) => JSON.parse(ping));
}

export function storeHelpEvents(database: AccountDatabase, events: HelpEvent[]): void {
  database.runInTransaction(() => {
    for (const event of events) {
      database.executeStatement(
        'INSERT OR IGNORE INTO help_events (id, tour_id, user_id, at_ms, event) VALUES (?, ?, ?, ?, ?)',
        [event.id, event.tourId, event.requesterId, Date.parse(event.at), JSON.stringify(event)],
      );
    }
  });
  database.notifyChange(HELP_EVENTS_TOPIC);
}

export function readHelpEvents(database: AccountDatabase): HelpEvent[] {
  return database.queryRows<{ event: string }>('SELECT event FROM help_events').map(({ event }) => JSON.parse(event));
}

function deleteLocationRows(database: AccountDatabase, condition: string, parameters: SqlValue[]): void {
  for (const table of [LAST_PINGS_TOPIC, HELP_EVENTS_TOPIC]) {
    const rowCount = database.executeStatement(`DELETE FROM ${table} WHERE ${condition}`, parameters);
    if (rowCount > 0) database.notifyChange(table);
  }
}

export function deleteFormerMemberLocations(database: AccountDatabase, tourId: string, memberIds: string[]): void {
  deleteLocationRows(database, 'tour_id = ? AND user_id NOT IN (SELECT value FROM json_each(?))', [
    tourId,
    JSON.stringify(memberIds),
  ]);
}

export function deleteExpiredLocations(database: AccountDatabase, activeTourIds: string[], now: Date): void {
  deleteLocationRows(database, 'at_ms < ? OR tour_id NOT IN (SELECT value FROM json_each(?))', [
    getLocationRetentionCutoff(now).getTime(),
    JSON.stringify(activeTourIds),
  ]);
}
