import { expect, it } from 'vitest';

import { createPilgrim, setUpTestServer, TEST_PASSWORD } from '../test-utils';

const ADDRESS_LIMIT = 2000;

const server = setUpTestServer();

/** The request is injected, so the addresses are labels only. By default it comes through the local TLS proxy. */
async function postLogin(forwardedAddress: string, body = {}, remoteAddress = '127.0.0.1') {
  const headers = { 'x-forwarded-for': forwardedAddress };
  return (await server.app.inject({ method: 'POST', url: '/auth/login', remoteAddress, headers, body })).statusCode;
}

async function exhaustAddressLimit(address: string) {
  for (let index = 0; index < ADDRESS_LIMIT; index += 1) await postLogin(address);
}

it("lets 500 people sign in together from one hotel's address", { timeout: 180_000 }, async () => {
  const pilgrims = await Promise.all(Array.from({ length: 500 }, () => createPilgrim(server, { phone: null })));

  const statusCodes = await Promise.all(
    pilgrims.map(({ email }) => postLogin('203.0.113.1', { identifier: email, password: TEST_PASSWORD })),
  );

  expect(new Set(statusCodes)).toEqual(new Set([200]));
});

it('limits each forwarded address separately', async () => {
  await exhaustAddressLimit('203.0.113.2');

  expect(await postLogin('203.0.113.2')).toBe(429);
  expect(await postLogin('203.0.113.3')).toBe(400);
});

it('ignores a forwarded address from a peer on the internet', async () => {
  await exhaustAddressLimit('203.0.113.4');

  expect(await postLogin('203.0.113.5', {}, '203.0.113.4')).toBe(429);
});
