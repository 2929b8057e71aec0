import type { SqliteConnection } from '../device/sqlite/Sqlite';

export function readStoredValue(database: SqliteConnection, key: string): string | null {
  return database.queryRows<{ value: string }>('SELECT value FROM key_values WHERE key = ?', [key])[0]?.value ?? null;
}

export function writeStoredValue(database: SqliteConnection, key: string, value: string): void {
  database.executeStatement('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [key, value]);
}

export function deleteStoredValue(database: SqliteConnection, key: string): void {
  database.executeStatement('DELETE FROM key_values WHERE key = ?', [key]);
}
