import { Client } from 'pg';
import { onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from './waitOptions';

/** Runs `statement` in a transaction that stays open, which keeps the writes that need its locks in flight. */
export async function holdLocks(databaseUrl: string, statement: string, values: unknown[] = []) {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(statement, values);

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

export function lockTable(databaseUrl: string, tableName: string) {
  return holdLocks(databaseUrl, `LOCK TABLE ${tableName} IN SHARE MODE`);
}
