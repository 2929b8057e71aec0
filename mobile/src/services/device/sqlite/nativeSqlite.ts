import { openDatabaseSync } from 'expo-sqlite';

import type { Sqlite } from './Sqlite';

export const nativeSqlite: Sqlite = {
  openDatabase(name) {
    const database = openDatabaseSync(name);
    database.execSync('PRAGMA journal_mode = WAL');
    return {
      executeScript: (sql) => database.execSync(sql),
      executeStatement: (sql, parameters = []) => database.runSync(sql, parameters).changes,
      queryRows: (sql, parameters = []) => database.getAllSync(sql, parameters),
      runInTransaction: (operation) => database.withTransactionSync(operation),
    };
  },
};
