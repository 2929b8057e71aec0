import type { Sqlite, SqliteConnection } from '../services/device/sqlite/Sqlite';
import { createObservable, type WritableObservable, type Observable } from '../utils/createObservable';

import { MIGRATIONS } from './migrations';

export interface AccountDatabase extends SqliteConnection {
  /** Counts the notifyChange calls for `topic`, usually a table name. */
  observeChanges: (topic: string) => Observable<number>;
  /** Call after a write, so that each useLocalQuery on `topic` reads again. */
  notifyChange: (topic: string) => void;
}

function applyMigrations(connection: SqliteConnection): void {
  const [row] = connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  MIGRATIONS.slice(appliedCount).forEach((script, index) => {
    connection.runInTransaction(() => {
      connection.executeScript(script);
      connection.executeScript(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  });
}

/** Each account has its own file, so that one account never reads another's local data. */
export function openAccountDatabase(sqlite: Sqlite, userId: string): AccountDatabase {
  const connection = sqlite.openDatabase(`account-${userId}.db`);
  applyMigrations(connection);

  const changeCounts = new Map<string, WritableObservable<number>>();
  function observeChanges(topic: string): WritableObservable<number> {
    const changeCount = changeCounts.get(topic) ?? createObservable(0);
    changeCounts.set(topic, changeCount);
    return changeCount;
  }

  return {
    ...connection,
    observeChanges,
    notifyChange(topic) {
      const changeCount = observeChanges(topic);
      changeCount.setValue(changeCount.getValue() + 1);
    },
  };
}

/** Deletes every row, and rewrites the file so that no deleted page remains in it. */
export function eraseAccountDatabase(database: SqliteConnection): void {
  const tables = database.queryRows<{ name: string }>(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  database.runInTransaction(() => tables.forEach(({ name }) => database.executeScript(`DELETE FROM "${name}"`)));
  database.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
