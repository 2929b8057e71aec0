import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/qafila_dev';

/** Returns DATABASE_URL, with its database replaced by `databaseName` when one is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceStatement(text: string, values: string[] = []): Promise<number> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL is unreachable at ${client.host}:${client.port} (${error.message}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query(text, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rowCount = await runMaintenanceStatement('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runMaintenanceStatement(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
