import { randomBytes } from 'node:crypto';

import { runMigrations } from '@qafila/server/src/db/runMigrations';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../server/database';
import { deleteFileDirectory } from '../server/fileDirectory';

export interface TestDatabase {
  databaseUrl: string;
  /** Also deletes the files that were uploaded to it. */
  dropTestDatabase: () => Promise<void>;
}

/** Creates an empty, migrated database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseUrl = getDatabaseUrl(`qafila_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  await runMigrations(databaseUrl);
  return {
    databaseUrl,
    async dropTestDatabase() {
      await dropDatabase(databaseUrl);
      await deleteFileDirectory(databaseUrl);
    },
  };
}
