import { createFakeSqlite } from '@qafila/dev/fakes/createFakeSqlite';
import initSqlJs from 'sql.js';

import { openAccountDatabase, type AccountDatabase } from '../db/accountDatabase';

export async function createTestDatabase(): Promise<AccountDatabase> {
  return openAccountDatabase(createFakeSqlite(await initSqlJs()), 'user');
}
