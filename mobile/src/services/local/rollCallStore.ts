import type { AccountDatabase } from '../../db/accountDatabase';

export const ROLL_CALLS_TOPIC = 'roll_calls';

export interface RollCall {
  id: string;
  tourId: string;
  title: string;
  startedAt: string;
}

/** Newest first. */
export function readRollCalls(database: AccountDatabase, tourId: string): RollCall[] {
  return database.queryRows(
    'SELECT id, tour_id AS tourId, title, started_at AS startedAt FROM roll_calls WHERE tour_id = ? ORDER BY rowid DESC',
    [tourId],
  );
}

export function insertRollCall(database: AccountDatabase, { id, tourId, title, startedAt }: RollCall): void {
  const sql = 'INSERT INTO roll_calls (id, tour_id, title, started_at) VALUES (?, ?, ?, ?)';
  database.executeStatement(sql, [id, tourId, title, startedAt]);
  database.notifyChange(ROLL_CALLS_TOPIC);
}

export function deleteRollCall(database: AccountDatabase, rollCallId: string): void {
  database.executeStatement('DELETE FROM roll_calls WHERE id = ?', [rollCallId]);
  database.notifyChange(ROLL_CALLS_TOPIC);
}

export function deleteRollCallsExcept(database: AccountDatabase, keptTourIds: string[]): void {
  const sql = 'DELETE FROM roll_calls WHERE tour_id NOT IN (SELECT value FROM json_each(?))';
  const rowCount = database.executeStatement(sql, [JSON.stringify(keptTourIds)]);
  if (rowCount > 0) database.notifyChange(ROLL_CALLS_TOPIC);
}

export function readPresentIds(database: AccountDatabase, rollCallId: string): ReadonlySet<string> {
  const sql = 'SELECT value AS id FROM roll_calls, json_each(present_ids) WHERE roll_calls.id = ?';
  return new Set(database.queryRows<{ id: string }>(sql, [rollCallId]).map(({ id }) => id));
}

/** Does not notify ROLL_CALLS_TOPIC, which would re-render the screens below the open roll call on every tap. */
export function writePresentIds(database: AccountDatabase, rollCallId: string, presentIds: ReadonlySet<string>): void {
  const sql = 'UPDATE roll_calls SET present_ids = ? WHERE id = ?';
  database.executeStatement(sql, [JSON.stringify([...presentIds]), rollCallId]);
}
