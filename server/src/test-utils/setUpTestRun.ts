import { createTestDatabase } from '@qafila/dev/testing/createTestDatabase';
import type { TestProject } from 'vitest/node';

/** Builds the bundles that the process tests run, and migrates the database that each test file copies. */
export default async function setUpTestRun(project: TestProject): Promise<() => Promise<void>> {
  await import('../../build');
  const { databaseUrl, dropTestDatabase } = await createTestDatabase();
  project.provide('templateDatabaseUrl', databaseUrl);
  return dropTestDatabase;
}
