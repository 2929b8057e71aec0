import { openAccountDatabase, type AccountDatabase } from '../db/accountDatabase';

import { createTestDevice } from './createTestDevice';

export async function createTestDatabase(): Promise<AccountDatabase> {
  return openAccountDatabase((await createTestDevice()).services.sqlite, 'user');
}
