import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Opens a single connection. A failure names the address and the cause, and never the password. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    // A host name with several addresses fails with an AggregateError, whose message is empty.
    const cause = error.message || error.code;
    throw new Error(
      `Cannot connect to database=${client.database} at ${client.host}:${client.port} (${cause}). Check DATABASE_URL and that PostgreSQL is running.`,
    );
  });
  return client;
}
