import { Client } from 'pg';
import { onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from './startServerProcess';

/** Blocks writes to `tableName`, which keeps an operation in flight for as long as the test needs. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);

  async function countBlockedWrites() {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount;
  }

  return {
    waitForBlockedWrites: (writeCount = 1) =>
      vi.waitUntil(async () => (await countBlockedWrites()) >= writeCount, WAIT_OPTIONS),
    releaseLock: () => client.query('COMMIT'),
  };
}
