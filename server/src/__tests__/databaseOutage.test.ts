import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  connectSocket,
  createChatTour,
  createContentItem,
  getContentInputs,
  getMessageInput,
  lockTable,
  registerPushToken,
} from '../test-utils';

import { startDatabaseProxy } from './support/startDatabaseProxy';
import { startFakeGorush } from './support/startFakeGorush';
import { setUpFixtureServer, startServerProcess } from './support/startServerProcess';

const fixtureServer = setUpFixtureServer();

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(fixtureServer.databaseUrl);
  const gateway = await startFakeGorush();
  const server = await startServerProcess(proxy.databaseUrl, gateway.environment);
  return { proxy, gateway, server, ...(await createChatTour(fixtureServer)) };
}

it('answers 503 for a transaction that loses its connection, and stores the retry once', async () => {
  const { proxy, server, tour, guide } = await startProxiedServer();
  const postHotel = () => server.createClient(guide).post(`/tours/${tour.id}/hotels`, getContentInputs(tour).hotels);
  const lock = await lockTable(fixtureServer.databaseUrl, 'hotels');
  const interruptedResponse = postHotel();
  await lock.waitForBlockedWrites();

  proxy.startOutage();
  expect((await interruptedResponse).statusCode).toBe(503);
  expect((await server.sendRequest({ method: 'GET', url: '/health' })).statusCode).toBe(503);

  await lock.releaseLock();
  proxy.endOutage();
  expect((await postHotel()).statusCode).toBe(201);
  expect((await guide.get(`/tours/${tour.id}/content`)).json().hotels).toHaveLength(1);
});

it('keeps an open socket working across an outage', async () => {
  const { proxy, server, pilgrim, group } = await startProxiedServer();
  const { socket } = await connectSocket(server, pilgrim);
  const input = getMessageInput(group);
  const broadcast = new Promise((resolve) => socket.once('message:new', resolve));

  proxy.startOutage();
  expect(await socket.emitWithAck('message:send', input)).toMatchObject({ error: { code: 'SERVICE_UNAVAILABLE' } });

  proxy.endOutage();
  await expect.poll(() => socket.emitWithAck('message:send', input)).toMatchObject({ ok: true });
  expect(await broadcast).toMatchObject({ id: input.id });
});

it('does not reject a token during an outage, which would sign the phone out', async () => {
  const { proxy, server, pilgrim } = await startProxiedServer();

  proxy.startOutage();

  const response = await server.createClient(pilgrim).post('/auth/refresh', { refreshToken: pilgrim.refreshToken });
  expect(response.statusCode).toBe(503);
  await expect(connectSocket(server, pilgrim)).rejects.toThrow('SERVICE_UNAVAILABLE');
});

it('retries a push whose failure could not be recorded, once its lock has expired', async () => {
  const { proxy, gateway, server, tour, guide, pilgrim } = await startProxiedServer();
  await registerPushToken(pilgrim);
  const { title } = await createContentItem(guide, tour, 'announcements', { title: randomUUID() });
  await gateway.waitForRequest(title);
  proxy.startOutage();
  gateway.respondWith(500);
  await server.waitForLog(/Background statement failed/);

  gateway.respondWith(200);
  proxy.endOutage();
  await fixtureServer.context.pool.query(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`,
  );

  await expect.poll(() => gateway.deliveredTitles).toContain(title);
});
