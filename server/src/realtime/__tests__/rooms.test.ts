import { beforeEach, expect, it } from 'vitest';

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

const server = setUpTestServer();
let admin, tour;

beforeEach(async () => {
  admin = await createAdmin(server);
  tour = await createPublishedTour(admin);
});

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
