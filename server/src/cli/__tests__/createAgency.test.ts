import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { setUpTestServer, TEST_PASSWORD } from '../../test-utils';

const server = setUpTestServer();

function runCreateAgency(phone) {
  const options = [
    '--name',
    'Nur Travel',
    '--phone',
    phone,
    '--admin-name',
    'Zeynep',
    '--admin-email',
    'Zeynep@Example.com',
  ];
  return promisify(execFile)(process.execPath, ['dist/cli/createAgency.js', ...options], {
    env: { DATABASE_URL: server.databaseUrl, ADMIN_PASSWORD: TEST_PASSWORD },
  });
}

it('creates an admin who can sign in', async () => {
  await runCreateAgency('+90 212 555 01 00');

  const response = await server.sendRequest({
    method: 'POST',
    url: '/auth/login',
    body: { identifier: 'zeynep@example.com', password: TEST_PASSWORD },
  });

  expect(response.json().user.role).toBe('admin');
});

it('exits with the name of an invalid option', async () => {
  await expect(runCreateAgency('12')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('phone: invalidPhone'),
  });
});
