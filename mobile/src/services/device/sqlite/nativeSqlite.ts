import { openDatabaseSync } from 'expo-sqlite';

import type { Sqlite } from './Sqlite';

export const nativeSqlite: Sqlite = {
  openDatabase(name) {
    // The location task opens the same file, and a shared connection closes when either handle is collected.
    const database = openDatabaseSync(name, { useNewConnection: true });
    database.execSync('PRAGMA journal_mode = WAL');
    return {
      executeScript: (sql) => database.execSync(sql),
      executeStatement: (sql, parameters = []) => database.runSync(sql, parameters).changes,
      queryRows: (sql, parameters = []) => database.getAllSync(sql, parameters),
      runInTransaction: (operation) => database.withTransactionSync(operation),
    };
  },
};
