import { parseArgs } from 'node:util';

import { newAgencySchema } from '@qafila/domain';
import { read } from 'read';

import { readDatabaseUrl } from '../config';
import { assertDatabaseMigrated } from '../db/assertDatabaseMigrated';
import { createPool } from '../db/createPool';
import { createAgency } from '../features/agencies/service';
import { parseInput } from '../plugins/validation';
import { runCommand } from '../runCommand';

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      phone: { type: 'string' },
      'admin-name': { type: 'string' },
      'admin-email': { type: 'string' },
    },
  });
  const databaseUrl = readDatabaseUrl(process.env);
  await assertDatabaseMigrated(databaseUrl);
  const pool = createPool(databaseUrl);
  const input = parseInput(newAgencySchema, {
    name: values.name,
    phone: values.phone,
    adminName: values['admin-name'],
    adminEmail: values['admin-email'],
    adminPassword: process.env.ADMIN_PASSWORD ?? (await read({ prompt: 'Admin password:', silent: true })),
  });

  const admin = await createAgency(pool, input);
  await pool.end();
  console.log(`Created agency id=${admin.agencyId} with admin email=${admin.email}`);
});
