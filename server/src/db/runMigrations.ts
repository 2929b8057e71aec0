import { createRequire } from 'node:module';
import path from 'node:path';

import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

// Resolved through the package, because this module's own path differs between src/ and the bundles in dist/.
const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@qafila/server/package.json'));

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  await runWorkerMigrations({ connectionString: databaseUrl });
  const migrations = await runner({
    databaseUrl,
    dir: path.join(packageDirectory, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    logger: { info: () => undefined, warn: console.warn, error: console.error },
  });
  return migrations.map(({ name }) => name);
}
