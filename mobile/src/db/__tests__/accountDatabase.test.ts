import { readStoredValue, writeStoredValue } from '../../services/local/keyValueStore';
import { createTestServices } from '../../test-utils/createTestServices';
import { eraseAccountDatabase, openAccountDatabase } from '../accountDatabase';

async function createSqliteWithValue() {
  const { sqlite } = await createTestServices();
  writeStoredValue(openAccountDatabase(sqlite, 'user-1'), 'key', 'value');
  return sqlite;
}

it('keeps its rows when it is opened again', async () => {
  const sqlite = await createSqliteWithValue();

  expect(readStoredValue(openAccountDatabase(sqlite, 'user-1'), 'key')).toBe('value');
});

it("does not show one account another's rows", async () => {
  const sqlite = await createSqliteWithValue();

  expect(readStoredValue(openAccountDatabase(sqlite, 'user-2'), 'key')).toBeNull();
});

it('has no rows after it is erased', async () => {
  const database = openAccountDatabase(await createSqliteWithValue(), 'user-1');

  eraseAccountDatabase(database);

  expect(readStoredValue(database, 'key')).toBeNull();
});
