import type { AccountDatabase } from '../../db/accountDatabase';
import type { ApiErrorCode } from '../api/ApiError';

import type { AnyOutboxKind, OutboxKind, OutboxRecord } from './OutboxKind';

export type NewOutboxRecord<Payload> = Omit<OutboxRecord<Payload>, 'errorCode'>;

const SELECT_RECORDS = 'SELECT id, tour_id AS tourId, payload, error_code AS errorCode FROM outbox WHERE kind = ?';

/** The topic of useLocalQuery and observeChanges for the records of `kind`. */
export function getOutboxTopic(kind: AnyOutboxKind): string {
  return `outbox/${kind.name}`;
}

function parseRecords<Payload>(rows: OutboxRecord<string>[]): OutboxRecord<Payload>[] {
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
}

/** Queued and failed records, oldest first. */
export function listOutboxRecords<Payload>(
  database: AccountDatabase,
  kind: OutboxKind<Payload>,
): OutboxRecord<Payload>[] {
  return parseRecords(database.queryRows(`${SELECT_RECORDS} ORDER BY position`, [kind.name]));
}

export function readNextBatch<Payload>(database: AccountDatabase, kind: OutboxKind<Payload>): OutboxRecord<Payload>[] {
  const sql = `${SELECT_RECORDS} AND error_code IS NULL ORDER BY position LIMIT ?`;
  return parseRecords(database.queryRows(sql, [kind.name, kind.batchSize]));
}

export function insertOutboxRecord<Payload>(
  database: AccountDatabase,
  kind: OutboxKind<Payload>,
  { id, tourId, payload }: NewOutboxRecord<Payload>,
): void {
  const sql = 'INSERT OR IGNORE INTO outbox (kind, id, tour_id, payload) VALUES (?, ?, ?, ?)';
  database.executeStatement(sql, [kind.name, id, tourId, JSON.stringify(payload)]);
  database.notifyChange(getOutboxTopic(kind));
}

export function updateOutboxErrorCode(
  database: AccountDatabase,
  kind: AnyOutboxKind,
  recordIds: string[],
  errorCode: ApiErrorCode | null,
): void {
  const sql = 'UPDATE outbox SET error_code = ? WHERE kind = ? AND id IN (SELECT value FROM json_each(?))';
  database.executeStatement(sql, [errorCode, kind.name, JSON.stringify(recordIds)]);
  database.notifyChange(getOutboxTopic(kind));
}

export function deleteOutboxRecords(database: AccountDatabase, kind: AnyOutboxKind, recordIds: string[]): void {
  const sql = 'DELETE FROM outbox WHERE kind = ? AND id IN (SELECT value FROM json_each(?))';
  const rowCount = database.executeStatement(sql, [kind.name, JSON.stringify(recordIds)]);
  if (rowCount > 0) database.notifyChange(getOutboxTopic(kind));
}
