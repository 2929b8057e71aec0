import { LIMITS } from '@qafila/domain';
import { expect, it } from 'vitest';

import { readServerConfig } from '../config';
import { createPilgrim, requestLogin, setUpTestServer } from '../test-utils';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://db/qafila',
  JWT_SECRET: 's'.repeat(32),
  FILE_STORAGE_DIRECTORY: 'files',
};

const server = setUpTestServer({ rateLimitMultiplier: 3 });

it('defaults to 1', () => {
  expect(readServerConfig(ENVIRONMENT).rateLimitMultiplier).toBe(1);
});

it.each(['0', '1.5', 'Infinity', 'off'])('refuses RATE_LIMIT_MULTIPLIER=%s', (value) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, RATE_LIMIT_MULTIPLIER: value })).toThrow('not a positive integer');
});

it('enforces the multiplied limit', async () => {
  const limiter = server.context.createRateLimiter('Operations', 2, 60);
  await limiter.consume('user', 6);

  await expect(limiter.consume('user')).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

it('does not raise the limit on failed sign-ins', async () => {
  const pilgrim = await createPilgrim(server);
  for (let index = 0; index < LIMITS.failedAttemptCount; index += 1) await requestLogin(pilgrim, 'wrong password');

  expect((await requestLogin(pilgrim)).statusCode).toBe(429);
});
