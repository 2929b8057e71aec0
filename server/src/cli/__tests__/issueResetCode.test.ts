import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { createAdmin, setUpTestServer } from '../../test-utils';

const server = setUpTestServer();

function runIssueResetCode(identifier) {
  const commandArguments = ['dist/cli/issueResetCode.js', '--identifier', identifier];
  return promisify(execFile)(process.execPath, commandArguments, { env: { DATABASE_URL: server.databaseUrl } });
}

it("prints a code that resets an admin's password", async () => {
  const admin = await createAdmin(server);

  const { stdout } = await runIssueResetCode(admin.email.toUpperCase());

  const body = { identifier: admin.email, code: /code=(\S+)/.exec(stdout)[1], newPassword: 'a new password' };
  expect((await server.sendRequest({ method: 'POST', url: '/auth/reset-password', body })).json().user.id).toBe(
    admin.id,
  );
});

it('exits with the identifier that has no account', async () => {
  await expect(runIssueResetCode('unknown@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('identifier=unknown@example.com'),
  });
});
