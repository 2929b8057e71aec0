import { once } from 'node:events';
import { createServer } from 'node:http';

import { createTestServices } from '../../../test-utils/createTestServices';
import { writeTokens } from '../../local/tokenStore';
import { createTokenProvider } from '../createTokenProvider';
import { createAuthenticatedClient } from '../httpClient';

const NEW_TOKENS = { accessToken: 'valid', refreshToken: 'refresh' };

function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, { 'content-type': 'application/json', connection: 'close' }).end(JSON.stringify(body));
}

let server;

/** Starts a server that rejects the stored access token and answers each refresh with `handleRefresh`. */
async function createClientWithExpiredToken(handleRefresh) {
  server = createServer((request, response) => {
    if (request.url === '/auth/refresh') handleRefresh(response);
    else if (request.headers.authorization === 'Bearer valid') sendJson(response, 200, { isAuthorised: true });
    else sendJson(response, 401, { code: 'UNAUTHENTICATED' });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const services = await createTestServices(`http://127.0.0.1:${server.address().port}`);
  await writeTokens(services.secureStorage, 'user', { accessToken: 'expired', refreshToken: 'refresh' });
  const onRejected = jest.fn();
  const http = createAuthenticatedClient(services, createTokenProvider(services, 'user', onRejected));
  return { http, onRejected, services };
}

afterEach(() => void server.close());

it('repeats a request with the refreshed token', async () => {
  const { http } = await createClientWithExpiredToken((response) => sendJson(response, 200, NEW_TOKENS));

  expect((await http.get('/me')).data).toEqual({ isAuthorised: true });
});

it('shares one refresh between parallel 401 responses', async () => {
  const handleRefresh = jest.fn((response) => sendJson(response, 200, NEW_TOKENS));
  const { http } = await createClientWithExpiredToken(handleRefresh);

  await Promise.all([http.get('/me'), http.get('/me/tours'), http.get('/me/requests')]);

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('ends the login when the server rejects the refresh token', async () => {
  const { http, onRejected } = await createClientWithExpiredToken((response) =>
    sendJson(response, 401, { code: 'UNAUTHENTICATED' }),
  );

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });

  expect(onRejected).toHaveBeenCalled();
});

it.each([
  ['a 503 response', (response) => sendJson(response, 503, { code: 'SERVICE_UNAVAILABLE' })],
  ['a lost response', (response) => response.destroy()],
  ["a captive portal's 401 page", (response) => response.writeHead(401, { connection: 'close' }).end('<html>')],
])('keeps the login when the refresh gets %s', async (_description, handleRefresh) => {
  const { http, onRejected } = await createClientWithExpiredToken(handleRefresh);

  await expect(http.get('/me')).rejects.toThrow();

  expect(onRejected).not.toHaveBeenCalled();
});

it('rejects at once while the phone is offline', async () => {
  const { http, services } = await createClientWithExpiredToken(jest.fn());
  services.isOnline.setValue(false);

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'OFFLINE' });
});
