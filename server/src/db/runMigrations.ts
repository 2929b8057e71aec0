import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

import { connectClient } from './connectClient';
import { MIGRATION_DIRECTORY } from './migrationDirectory';

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    await runWorkerMigrations({ connectionString: databaseUrl });
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      logger: { info: () => undefined, warn: console.warn, error: console.error },
    });
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
