import { randomUUID } from 'node:crypto';

import { expect, it, vi } from 'vitest';

import {
  buildPing,
  connectSocket,
  createChatTour,
  createContentItem,
  createSilentMp3,
  getMessageInput,
  registerPushToken,
  uploadFile,
  WAIT_OPTIONS,
} from '../test-utils';

import { startFakeGorush } from './support/startFakeGorush';
import { setUpFixtureServer, startServerProcess } from './support/startServerProcess';

const WRITER_COUNT = 3;
const MIN_WRITE_COUNT = 20;

const fixtureServer = setUpFixtureServer();

/** Runs `write` in concurrent loops, each until its first failure. `results` holds the acknowledged writes. */
function startLoad(write: () => Promise<string>) {
  const results: string[] = [];
  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    for (;;) results.push(await write());
  });
  return { results, completion: Promise.allSettled(writers) };
}

async function killUnderLoad(server, loads) {
  await vi.waitUntil(() => loads.every(({ results }) => results.length >= MIN_WRITE_COUNT), WAIT_OPTIONS);
  await server.stopProcess('SIGKILL');
  await Promise.all(loads.map(({ completion }) => completion));
}

async function emitRecord(socket, eventName, payload) {
  if (!socket.connected) throw new Error('The socket is disconnected');
  return (await socket.emitWithAck(eventName, payload)).data.id;
}

async function listStoredIds(tableName: string) {
  const { rows } = await fixtureServer.context.pool.query(`SELECT id FROM ${tableName}`);
  return rows.map(({ id }) => id);
}

it('keeps every acknowledged write when it is killed under load', async () => {
  const { tour, guide, pilgrim, group } = await createChatTour(fixtureServer);
  const server = await startServerProcess(fixtureServer.databaseUrl);
  const { socket } = await connectSocket(server, pilgrim);
  const client = server.createClient(guide);
  const audio = Buffer.from(createSilentMp3(1));
  const messages = startLoad(() => emitRecord(socket, 'message:send', getMessageInput(group)));
  const pings = startLoad(() => emitRecord(socket, 'ping:send', buildPing(tour)));
  const hotels = startLoad(async () => (await createContentItem(client, tour, 'hotels')).id);
  const files = startLoad(() => uploadFile(client, audio));

  await killUnderLoad(server, [messages, pings, hotels, files]);

  expect(await listStoredIds('messages')).toEqual(expect.arrayContaining(messages.results));
  expect(await listStoredIds('location_pings')).toEqual(expect.arrayContaining(pings.results));
  expect(await listStoredIds('hotels')).toEqual(expect.arrayContaining(hotels.results));
  for (const key of files.results) expect((await guide.get(`/files/${key}`)).rawPayload.equals(audio)).toBe(true);
});

it('delivers every queued push after a restart, including those that the killed worker had locked', async () => {
  const { tour, guide, pilgrim } = await createChatTour(fixtureServer);
  await registerPushToken(pilgrim);
  const stalledGateway = await startFakeGorush();
  const server = await startServerProcess(fixtureServer.databaseUrl, stalledGateway.environment);
  const client = server.createClient(guide);
  const { title: lockedTitle } = await createContentItem(client, tour, 'announcements');
  await stalledGateway.waitForRequest(lockedTitle);
  const announcements = startLoad(
    async () => (await createContentItem(client, tour, 'announcements', { title: randomUUID() })).title,
  );
  await killUnderLoad(server, [announcements]);

  const gateway = await startFakeGorush();
  gateway.respondWith(200);
  await startServerProcess(fixtureServer.databaseUrl, gateway.environment);

  await expect
    .poll(() => gateway.deliveredTitles)
    .toEqual(expect.arrayContaining([lockedTitle, ...announcements.results]));
});
