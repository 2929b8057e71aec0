import type { Pool } from 'pg';

import type { DatabaseClient } from './query';

/** Runs `operation` at READ COMMITTED. It must use `client` only: waiting for a second connection can deadlock. */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: DatabaseClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
