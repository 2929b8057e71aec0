import { beforeEach, expect, it, vi } from 'vitest';

import {
  connectSocket,
  createAdmin,
  createApprovedPilgrim,
  createContentItem,
  createJoinRequest,
  createPilgrim,
  createPublishedTour,
  setUpTestServer,
} from '../../test-utils';
import { getTourRoom } from '../rooms';

const server = setUpTestServer();
let admin, tour;

beforeEach(async () => {
  admin = await createAdmin(server);
  tour = await createPublishedTour(admin);
});

/** Runs `action` after the next read of memberships, before its result is used. */
function runAfterNextMembershipRead(action) {
  const { pool } = server.context;
  const runQuery = pool.query.bind(pool);
  const querySpy = vi.spyOn(pool, 'query').mockImplementation(async (statement) => {
    const result = await runQuery(statement);
    if (statement.text.includes('tour_members')) {
      querySpy.mockRestore();
      await action();
    }
    return result;
  });
}

it('rejects a connection without a valid token', async () => {
  await expect(connectSocket(server, { accessToken: 'invalid' })).rejects.toThrow('UNAUTHENTICATED');
});

it("joins an open socket to the tour's room on approval", async () => {
  const pilgrim = await createPilgrim(server);
  const request = await createJoinRequest(pilgrim, tour);
  const client = await connectSocket(server, pilgrim);
  await createContentItem(admin, tour, 'announcements', { title: 'Before approval' });

  await admin.post(`/requests/${request.id}/approve`);
  const announcement = await createContentItem(admin, tour, 'announcements');

  expect(await client.getReceivedEvents('announcement:new')).toEqual([announcement]);
});

it("removes an open socket from the tour's room on cancellation", async () => {
  const pilgrim = await createApprovedPilgrim(admin, tour);
  const client = await connectSocket(server, pilgrim);

  await admin.post(`/requests/${pilgrim.request.id}/cancel`);
  await createContentItem(admin, tour, 'announcements');

  expect(await client.getReceivedEvents('announcement:new')).toEqual([]);
});

it("sends a new request to the tour's staff and not to its pilgrims", async () => {
  const pilgrimClient = await connectSocket(server, await createApprovedPilgrim(admin, tour));
  const adminClient = await connectSocket(server, admin);

  const request = await createJoinRequest(await createPilgrim(server), tour);

  expect(await adminClient.getReceivedEvents('request:updated')).toEqual([request]);
  expect(await pilgrimClient.getReceivedEvents('request:updated')).toEqual([]);
});

it('disconnects the socket of a login that ends', async () => {
  const { socket } = await connectSocket(server, admin);

  await admin.post('/auth/logout');

  await expect.poll(() => socket.connected).toBe(false);
});

it("never joins a socket to the tour's room when the booking is cancelled during its handshake", async () => {
  const pilgrim = await createApprovedPilgrim(admin, tour);
  const { io } = server.context.realtime;
  io.once('connection', () => io.to(getTourRoom(tour.id)).emit('tour:updated', { tourId: tour.id }));
  runAfterNextMembershipRead(() => admin.post(`/requests/${pilgrim.request.id}/cancel`));

  const client = await connectSocket(server, pilgrim);

  expect(await client.getReceivedEvents('tour:updated')).toEqual([]);
});

it('rejects a connection whose login ends during its handshake', async () => {
  runAfterNextMembershipRead(() => admin.post('/auth/logout'));

  await expect(connectSocket(server, admin)).rejects.toThrow('UNAUTHENTICATED');
});
