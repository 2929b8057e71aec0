import { COUNTER_KINDS, TOTAL_LAP_COUNT, type CounterKind, type TawafSession } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';

import { readStoredValue, writeStoredValue } from './keyValueStore';

export const COUNTER_TOPIC = 'tawaf_sessions';

const SELECTED_KIND_KEY = 'selectedCounterKind';
const SELECT_SESSIONS =
  'SELECT id, kind, count, started_at AS startedAt, finished_at AS finishedAt FROM tawaf_sessions';

export type FinishedSession = TawafSession & { finishedAt: string };

export function readSelectedKind(database: AccountDatabase): CounterKind {
  const storedKind = readStoredValue(database, SELECTED_KIND_KEY);
  return COUNTER_KINDS.find((kind) => kind === storedKind) ?? 'tawaf';
}

export function writeSelectedKind(database: AccountDatabase, kind: CounterKind): void {
  writeStoredValue(database, SELECTED_KIND_KEY, kind);
  database.notifyChange(COUNTER_TOPIC);
}

function findCurrentSession(database: AccountDatabase, kind: CounterKind): TawafSession | undefined {
  return database.queryRows<TawafSession>(`${SELECT_SESSIONS} WHERE kind = ? AND is_current`, [kind])[0];
}

export function readCount(database: AccountDatabase, kind: CounterKind): number {
  return findCurrentSession(database, kind)?.count ?? 0;
}

/** Newest first. */
export function listFinishedSessions(database: AccountDatabase): FinishedSession[] {
  return database.queryRows(`${SELECT_SESSIONS} WHERE finished_at IS NOT NULL ORDER BY finished_at DESC, id DESC`);
}

/**
 * Returns the new count, which stops at seven. It reads the stored count and writes synchronously, so taps that
 * arrive before the next render are all counted.
 */
export function incrementCount(database: AccountDatabase, kind: CounterKind, now: Date): number {
  const count = readCount(database, kind) + 1;
  if (count > TOTAL_LAP_COUNT) return TOTAL_LAP_COUNT;
  const timestamp = now.toISOString();
  database.executeStatement(
    `INSERT INTO tawaf_sessions (kind, count, started_at, finished_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (kind) WHERE is_current DO UPDATE SET count = excluded.count, finished_at = excluded.finished_at`,
    [kind, count, timestamp, count === TOTAL_LAP_COUNT ? timestamp : null],
  );
  database.notifyChange(COUNTER_TOPIC);
  return count;
}

/** Discards an unfinished session. A finished one stays in the history. */
export function resetCount(database: AccountDatabase, kind: CounterKind): void {
  database.executeStatement('DELETE FROM tawaf_sessions WHERE kind = ? AND finished_at IS NULL', [kind]);
  database.executeStatement('UPDATE tawaf_sessions SET is_current = 0 WHERE kind = ? AND is_current', [kind]);
  database.notifyChange(COUNTER_TOPIC);
}

/** Returns the new count. It reopens a finished session. */
export function decrementCount(database: AccountDatabase, kind: CounterKind): number {
  database.executeStatement(
    'UPDATE tawaf_sessions SET count = count - 1, finished_at = NULL WHERE kind = ? AND is_current AND count > 0',
    [kind],
  );
  // An undone first tap must not set the start time of a later count.
  database.executeStatement('DELETE FROM tawaf_sessions WHERE count = 0');
  database.notifyChange(COUNTER_TOPIC);
  return readCount(database, kind);
}

/** Selects the sa'i counter, and clears it if it still shows the finished sa'i of an earlier umrah. */
export function continueToSai(database: AccountDatabase): void {
  const tawafFinishedAt = findCurrentSession(database, 'tawaf')?.finishedAt;
  const saiFinishedAt = findCurrentSession(database, 'sai')?.finishedAt;
  if (tawafFinishedAt && saiFinishedAt && saiFinishedAt <= tawafFinishedAt) resetCount(database, 'sai');
  writeSelectedKind(database, 'sai');
}
