import { openDatabaseSync } from 'expo-sqlite';

import { nativeSqlite } from '../nativeSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function openConnection() {
  const database = {
    execSync: jest.fn(),
    runSync: jest.fn(() => ({ changes: 2, lastInsertRowId: 9 })),
    getAllSync: jest.fn(() => [{ id: 'first' }]),
    withTransactionSync: jest.fn(),
  };
  openDatabaseSync.mockReturnValue(database);
  return { database, connection: nativeSqlite.openDatabase('account.db') };
}

it('opens a connection that no other handle shares', () => {
  openConnection();

  expect(openDatabaseSync).toHaveBeenLastCalledWith('account.db', { useNewConnection: true });
});

it('enables write-ahead logging before the first script', () => {
  const { database, connection } = openConnection();

  connection.executeScript('CREATE TABLE outbox (id TEXT)');

  expect(database.execSync.mock.calls).toEqual([['PRAGMA journal_mode = WAL'], ['CREATE TABLE outbox (id TEXT)']]);
});

it("returns a statement's changed row count", () => {
  const { database, connection } = openConnection();

  expect(connection.executeStatement('DELETE FROM outbox WHERE kind = ?', ['ping'])).toBe(2);
  expect(database.runSync).toHaveBeenCalledWith('DELETE FROM outbox WHERE kind = ?', ['ping']);
});

it("returns a query's rows", () => {
  const { database, connection } = openConnection();

  expect(connection.queryRows('SELECT id FROM outbox')).toEqual([{ id: 'first' }]);
  expect(database.getAllSync).toHaveBeenCalledWith('SELECT id FROM outbox', []);
});

it("runs an operation in the library's transaction", () => {
  const { database, connection } = openConnection();
  const operation = jest.fn();

  connection.runInTransaction(operation);

  expect(database.withTransactionSync).toHaveBeenCalledWith(operation);
});
