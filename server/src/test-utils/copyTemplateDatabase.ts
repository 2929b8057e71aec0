import { randomBytes } from 'node:crypto';

import { dropDatabase, getDatabaseName, getDatabaseUrl } from '@qafila/dev/server/database';
import { deleteFileDirectory } from '@qafila/dev/server/fileDirectory';
import type { TestDatabase } from '@qafila/dev/testing/createTestDatabase';
import { inject } from 'vitest';

import { connectClient } from '../db/connectClient';

/** Creates an empty, migrated database. Copying is several times faster than running the migrations. */
export async function copyTemplateDatabase(): Promise<TestDatabase> {
  const templateName = getDatabaseName(inject('templateDatabaseUrl'));
  const databaseName = `${templateName}_${randomBytes(6).toString('hex')}`;
  const client = await connectClient(getDatabaseUrl('postgres'));
  await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`).finally(() => client.end());

  const databaseUrl = getDatabaseUrl(databaseName);
  return {
    databaseUrl,
    async dropTestDatabase() {
      await dropDatabase(databaseUrl);
      await deleteFileDirectory(databaseUrl);
    },
  };
}
