import { expect, it } from 'vitest';

import {
  createAdmin,
  createAssignedStaff,
  createPublishedTour,
  createStaff,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

async function assignToNewTour(admin, user) {
  const tour = await createPublishedTour(admin);
  return admin.put(`/tours/${tour.id}/staff/${user.id}`, { staffRole: 'guide' });
}

it("returns 404 for another agency's staff", async () => {
  const otherStaff = await createStaff(await createAdmin(server));

  expect((await assignToNewTour(await createAdmin(server), otherStaff)).statusCode).toBe(404);
});

it('refuses staff without a phone number', async () => {
  const admin = await createAdmin(server, { phone: null });

  expect((await assignToNewTour(admin, admin)).json().code).toBe('STAFF_PHONE_REQUIRED');
});

it('keeps the admin role of an admin who is assigned as a guide', async () => {
  const admin = await createAdmin(server);

  await assignToNewTour(admin, admin);

  expect((await admin.get('/me/tours')).json().items).toMatchObject([{ membership: { role: 'admin' } }]);
});

it('ends access on removal', async () => {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin);
  const guide = await createAssignedStaff(admin, tour);

  await admin.delete(`/tours/${tour.id}/staff/${guide.id}`);

  expect((await guide.get(`/tours/${tour.id}/content`)).statusCode).toBe(403);
});
