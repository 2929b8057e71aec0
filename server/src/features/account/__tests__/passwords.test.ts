import { expect, it, vi } from 'vitest';

import { createPilgrim, createUserClient, requestLogin, setUpTestServer, TEST_PASSWORD } from '../../../test-utils';

const NEW_PASSWORD = 'a new password';

const server = setUpTestServer();

function changePassword(user, fields = {}) {
  return user.put('/me/password', { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...fields });
}

async function createSecondLogin(user) {
  return createUserClient(server, (await requestLogin(user)).json());
}

/** Runs `action` between the next password check and the write that depends on it. */
function runAfterNextPasswordCheck(action) {
  const { runAttempt } = server.context.attemptLimiter;
  const attemptSpy = vi.spyOn(server.context.attemptLimiter, 'runAttempt').mockImplementation(async (key, attempt) => {
    attemptSpy.mockRestore();
    const result = await runAttempt(key, attempt);
    await action();
    return result;
  });
}

it('replaces the password', async () => {
  const pilgrim = await createPilgrim(server);

  await changePassword(pilgrim);

  expect((await requestLogin(pilgrim, TEST_PASSWORD)).statusCode).toBe(401);
  expect((await requestLogin(pilgrim, NEW_PASSWORD)).statusCode).toBe(200);
});

it('ends the other logins only', async () => {
  const pilgrim = await createPilgrim(server);
  const secondLogin = await createSecondLogin(pilgrim);

  await changePassword(pilgrim);

  expect((await secondLogin.get('/me')).statusCode).toBe(401);
  expect((await pilgrim.get('/me')).statusCode).toBe(200);
});

it('refuses a sign-in in flight that has already verified the old password', async () => {
  const pilgrim = await createPilgrim(server);
  runAfterNextPasswordCheck(() => changePassword(pilgrim));

  expect((await requestLogin(pilgrim, TEST_PASSWORD)).json().code).toBe('INVALID_CREDENTIALS');
});

it('refuses a second change in flight that has already verified the old password', async () => {
  const pilgrim = await createPilgrim(server);
  const secondLogin = await createSecondLogin(pilgrim);
  runAfterNextPasswordCheck(() => changePassword(pilgrim));

  const response = await changePassword(secondLogin, { newPassword: 'another password' });

  expect(response.statusCode).toBe(403);
});

it('returns 429 after 10 wrong passwords', async () => {
  const pilgrim = await createPilgrim(server);
  await Promise.all(Array.from({ length: 10 }, () => changePassword(pilgrim, { currentPassword: 'incorrect' })));

  expect((await changePassword(pilgrim)).statusCode).toBe(429);
});
