import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { connectClient } from './connectClient';
import { MIGRATION_DIRECTORY } from './migrationDirectory';
import { queryOptionalRow, queryRows } from './query';

async function listAppliedMigrations(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    const table = await queryOptionalRow(client, `SELECT WHERE to_regclass('migrations') IS NOT NULL`);
    const rows = table ? await queryRows<{ name: string }>(client, 'SELECT name FROM migrations') : [];
    return rows.map(({ name }) => name);
  } finally {
    await client.end();
  }
}

/** Throws unless the database is reachable and has exactly the migrations of this release. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  const expectedNames = fileNames.map((fileName) => path.parse(fileName).name);

  const unknownNames = appliedNames.filter((name) => !expectedNames.includes(name));
  if (unknownNames.length > 0) {
    throw new Error(
      `The database has migrations of a newer release: ${unknownNames.join(', ')}. Run that release, or restore a backup.`,
    );
  }
  const pendingNames = expectedNames.filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(`The database has pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate".`);
  }
}
