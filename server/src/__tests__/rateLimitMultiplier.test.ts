import { LIMITS } from '@qafila/domain';
import { expect, it } from 'vitest';

import { createPilgrim, requestLogin, setUpTestServer } from '../test-utils';

const server = setUpTestServer({ rateLimitMultiplier: 3 });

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
