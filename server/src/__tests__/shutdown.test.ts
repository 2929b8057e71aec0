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

import { startFakeGorush } from './support/startFakeGorush';
import { setUpFixtureServer, startServerProcess } from './support/startServerProcess';

const fixtureServer = setUpFixtureServer();

/** Sends SIGTERM, calls `unblockWork` once the shutdown has started, and returns the exit code. */
async function terminateServer(server, unblockWork) {
  const exitCode = server.stopProcess('SIGTERM');
  await server.waitForLog(/Shutdown started/);
  await unblockWork();
  return exitCode;
}

it('answers an HTTP request in flight before it exits', async () => {
  const { tour, guide } = await createChatTour(fixtureServer);
  const server = await startServerProcess(fixtureServer.databaseUrl);
  const lock = await lockTable(fixtureServer.databaseUrl, 'hotels');
  // Like a phone, fetch keeps its connection open after the response.
  const response = fetch(`${server.url}/tours/${tour.id}/hotels`, {
    method: 'POST',
    headers: { authorization: `Bearer ${guide.accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(getContentInputs(tour).hotels),
  });
  await lock.waitForBlockedWrites();

  const exitCode = await terminateServer(server, lock.releaseLock);

  expect((await response).status).toBe(201);
  expect(exitCode).toBe(0);
});

it('acknowledges the socket events in flight before it exits', async () => {
  const { pilgrim, group } = await createChatTour(fixtureServer);
  const server = await startServerProcess(fixtureServer.databaseUrl);
  const { socket } = await connectSocket(server, pilgrim);
  const lock = await lockTable(fixtureServer.databaseUrl, 'messages');
  const acknowledgements = [];
  for (const writeCount of [1, 2, 3]) {
    acknowledgements.push(socket.emitWithAck('message:send', getMessageInput(group)));
    await lock.waitForBlockedWrites(writeCount);
  }

  const exitCode = await terminateServer(server, lock.releaseLock);

  expect(await Promise.all(acknowledgements)).toMatchObject([{ ok: true }, { ok: true }, { ok: true }]);
  expect(exitCode).toBe(0);
});

it('completes a running job before it exits', async () => {
  const { tour, guide, pilgrim } = await createChatTour(fixtureServer);
  await registerPushToken(pilgrim);
  const gateway = await startFakeGorush();
  const server = await startServerProcess(fixtureServer.databaseUrl, gateway.environment);
  const { title } = await createContentItem(guide, tour, 'announcements');
  await gateway.waitForRequest(title);

  const exitCode = await terminateServer(server, () => gateway.respondWith(200));

  const jobs = await fixtureServer.context.pool.query(
    `SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sendPush'`,
  );
  expect(jobs.rows).toEqual([]);
  expect(exitCode).toBe(0);
});

it('does not wait for the close handshake of a phone that has lost its signal', async () => {
  const { pilgrim } = await createChatTour(fixtureServer);
  const server = await startServerProcess(fixtureServer.databaseUrl);
  const { socket } = await connectSocket(server, pilgrim);
  socket.io.engine.transport.ws.pause();

  // The handshake's timeout is longer than the shutdown's, which exits with 1.
  expect(await server.stopProcess('SIGTERM')).toBe(0);
});
