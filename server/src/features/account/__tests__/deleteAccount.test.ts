import { getDateOfDay } from '@qafila/domain';
import { expect, it } from 'vitest';

import {
  connectSocket,
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createContentItem,
  createPilgrim,
  createPublishedTour,
  setUpTestServer,
  TEST_PASSWORD,
} from '../../../test-utils';

const server = setUpTestServer();

const deleteAccount = (user, password = TEST_PASSWORD) => user.delete('/me', { password });

it('revokes the access token and the refresh token at once', async () => {
  const pilgrim = await createPilgrim(server);

  await deleteAccount(pilgrim);

  expect((await pilgrim.get('/me')).statusCode).toBe(401);
  expect((await pilgrim.post('/auth/refresh', { refreshToken: pilgrim.refreshToken })).statusCode).toBe(401);
});

it('disconnects the open sockets', async () => {
  const pilgrim = await createPilgrim(server);
  const { socket } = await connectSocket(server, pilgrim);

  await deleteAccount(pilgrim);

  await expect.poll(() => socket.connected).toBe(false);
});

it('keeps the account after a wrong password', async () => {
  const pilgrim = await createPilgrim(server);

  expect((await deleteAccount(pilgrim, 'incorrect')).json().code).toBe('INCORRECT_PASSWORD');
  expect((await pilgrim.get('/me')).statusCode).toBe(200);
});

it.each([
  { dayNumber: 0, expectedCount: 0 },
  { dayNumber: 1, expectedCount: 3 },
])('leaves $expectedCount of 3 seats taken on day $dayNumber of the tour', async ({ dayNumber, expectedCount }) => {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin);
  const pilgrim = await createApprovedPilgrim(admin, tour, { companions: 2 });
  server.setDate(getDateOfDay(tour, dayNumber));

  expect((await deleteAccount(pilgrim)).statusCode).toBe(204);
  expect((await admin.get(`/tours/${tour.id}`)).json().approvedCount).toBe(expectedCount);
});

it("removes a guide's name from the tour's cached content", async () => {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin);
  const guide = await createAssignedStaff(admin, tour);
  await createContentItem(guide, tour, 'announcements');
  await admin.get(`/tours/${tour.id}/content`);

  await deleteAccount(guide);

  expect((await admin.get(`/tours/${tour.id}/content`)).json()).toMatchObject({
    staff: [],
    announcements: [{ authorId: null, authorName: null }],
  });
});

it("refuses an agency's last admin", async () => {
  expect((await deleteAccount(await createAdmin(server))).json().code).toBe('LAST_ADMIN');
});

it('keeps one of two admins who delete their accounts together', async () => {
  const admin = await createAdmin(server);
  const otherAdmin = await createAdmin(server, { agencyId: admin.agencyId });

  const responses = await Promise.all([deleteAccount(admin), deleteAccount(otherAdmin)]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
});
