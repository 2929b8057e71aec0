import { getDatabaseUrl } from '@qafila/dev/server/database';
import { Client } from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import { assertDatabaseMigrated } from '../db/assertDatabaseMigrated';
import { runMigrations } from '../db/runMigrations';
import { copyTemplateDatabase } from '../test-utils';

import { startDatabaseProxy } from './support/startDatabaseProxy';
import { startServerProcess } from './support/startServerProcess';

async function createAlteredDatabase(statement: string) {
  const { databaseUrl, dropTestDatabase } = await copyTemplateDatabase();
  onTestFinished(dropTestDatabase);
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(statement);
  await client.end();
  return databaseUrl;
}

async function createUnreachableUrl() {
  const proxy = await startDatabaseProxy(getDatabaseUrl('qafila_unreachable'));
  proxy.startOutage();
  return Object.assign(new URL(proxy.databaseUrl), { password: 'database-password' }).href;
}

it('exits with the command to run when the database was never migrated', async () => {
  const databaseUrl = await createAlteredDatabase('DROP TABLE migrations');

  await expect(startServerProcess(databaseUrl)).rejects.toThrow(/^exitCode=1: .*0001_accounts.*npm run migrate/);
});

it('exits with the address of an unreachable database', async () => {
  await expect(startServerProcess(await createUnreachableUrl())).rejects.toThrow(
    /^exitCode=1: Cannot connect to database=qafila_unreachable at 127\.0\.0\.1:\d+ .*DATABASE_URL/,
  );
});

it('omits the password when a migration cannot connect', async () => {
  const error = await runMigrations(await createUnreachableUrl()).catch((reason) => reason);

  expect(error.message).toContain('Cannot connect');
  expect(error.message).not.toContain('database-password');
});

it('refuses a database that a newer release has migrated', async () => {
  const databaseUrl = await createAlteredDatabase(`INSERT INTO migrations (name, run_on) VALUES ('9999_next', now())`);

  await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow(/newer release.*9999_next/);
});
