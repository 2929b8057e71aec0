import { parseArgs } from 'node:util';

import { createIdentifierField, createObjectSchema, formatCode } from '@qafila/domain';

import { readDatabaseUrl } from '../config';
import { assertDatabaseMigrated } from '../db/assertDatabaseMigrated';
import { createPool } from '../db/createPool';
import { issueOperatorResetCode } from '../features/codes/passwordReset';
import { parseInput } from '../plugins/validation';
import { runCommand } from '../runCommand';

await runCommand(async () => {
  const { values } = parseArgs({ options: { identifier: { type: 'string' } } });
  const { identifier } = parseInput(createObjectSchema({ identifier: createIdentifierField() }), values);
  const databaseUrl = readDatabaseUrl(process.env);
  await assertDatabaseMigrated(databaseUrl);
  const pool = createPool(databaseUrl);

  const { code, expiresAt } = await issueOperatorResetCode(pool, identifier, new Date());
  await pool.end();
  console.log(`Issued code=${formatCode(code)} for identifier=${identifier}, expiresAt=${expiresAt}`);
});
