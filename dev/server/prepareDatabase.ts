import { parseArgs } from 'node:util';

import { runMigrations } from '@qafila/server/src/db/runMigrations';
import { runCommand } from '@qafila/server/src/runCommand';

import { seedDatabase } from '../seed/seedDatabase';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './database';
import { deleteFileDirectory } from './fileDirectory';

await runCommand(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const databaseUrl = getDatabaseUrl();
  if (values.reset) {
    await dropDatabase(databaseUrl);
    await deleteFileDirectory(databaseUrl);
  }
  await createDatabaseIfMissing(databaseUrl);
  await runMigrations(databaseUrl);
  await seedDatabase(databaseUrl, new Date());
});
