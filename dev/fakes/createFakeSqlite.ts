import type { Sqlite, SqliteConnection, SqlValue } from '@qafila/mobile/src/services/device/sqlite/Sqlite';
import type { Database, SqlJsStatic } from 'sql.js';

import { decodeBase64, encodeBase64, type DeviceStorage } from './fakeStorage';

const SAVE_DELAY_MS = 50;

function createConnection(database: Database, onWrite: () => void): SqliteConnection {
  return {
    executeScript(sql) {
      database.exec(sql);
      onWrite();
    },
    executeStatement(sql, parameters = []) {
      const rowCount = database.run(sql, parameters).getRowsModified();
      if (rowCount > 0) onWrite();
      return rowCount;
    },
    queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    runInTransaction(operation) {
      database.run('BEGIN');
      try {
        operation();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Runs the app's SQL on sql.js. The databases live in memory, and with `storage` they also survive a page reload. */
export function createFakeSqlite(sqlJs: SqlJsStatic, storage?: DeviceStorage): Sqlite {
  const connections = new Map<string, SqliteConnection>();

  function loadDatabase(name: string): SqliteConnection {
    const storageKey = `sqlite/${name}`;
    const storedImage = storage?.get(storageKey);
    const database = new sqlJs.Database(storedImage ? decodeBase64(storedImage) : null);
    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    return createConnection(database, () => {
      clearTimeout(saveTimer);
      if (storage)
        saveTimer = setTimeout(() => storage.set(storageKey, encodeBase64(database.export())), SAVE_DELAY_MS);
    });
  }

  return {
    openDatabase(name) {
      const connection = connections.get(name) ?? loadDatabase(name);
      connections.set(name, connection);
      return connection;
    },
  };
}
