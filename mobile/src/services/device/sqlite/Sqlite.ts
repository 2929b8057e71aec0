export type SqlValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => void;
  /** Returns the number of changed rows. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => number;
  queryRows: <Row>(sql: string, parameters?: SqlValue[]) => Row[];
  /** Rolls back when `operation` throws. Transactions do not nest. */
  runInTransaction: (operation: () => void) => void;
}

export interface Sqlite {
  openDatabase: (name: string) => SqliteConnection;
}
