import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { TEST_PASSWORD, type TestApi } from '@qafila/dev/testing';
import { readBody } from '@qafila/dev/testing/TestApi';

export const ADMIN_EMAIL = 'zeynep@example.com';

/** Runs the operator's command on the database of `server`. The admin's password is TEST_PASSWORD. */
export async function runCreateAgencyCommand(server: TestApi): Promise<void> {
  const { databaseUrl } = await readBody<{ databaseUrl: string }>(
    server.sendRequest({ method: 'GET', url: '/fixtures/database' }),
  );
  const options = [
    '--name=Nur Travel',
    '--phone=+90 212 555 01 00',
    '--admin-name=Zeynep Arslan',
    `--admin-email=${ADMIN_EMAIL}`,
  ];
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli/createAgency.ts', ...options], {
    cwd: '../server',
    env: { ...process.env, DATABASE_URL: databaseUrl, ADMIN_PASSWORD: TEST_PASSWORD },
  });
}
