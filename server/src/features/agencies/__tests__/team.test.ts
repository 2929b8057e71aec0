import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createAdmin,
  createAssignedStaff,
  createContentItem,
  createPublishedTour,
  createStaff,
  holdLocks,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

it("lists the agency's own members, admins first", async () => {
  await createStaff(await createAdmin(server));
  const admin = await createAdmin(server);
  const staff = await createStaff(admin);

  expect((await admin.get('/agency/members')).json().items.map(({ id }) => id)).toEqual([admin.id, staff.id]);
});

it("shows the agency's new name and phone number on its tours", async () => {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin);

  await admin.patch('/agency', { name: 'Safa Travel', contactPhone: '0212 555 01 99', region: 'TR' });

  expect((await admin.get(`/tours/${tour.id}`)).json()).toMatchObject({
    agencyName: 'Safa Travel',
    agencyPhone: '+902125550199',
  });
});

it("keeps a concurrent change to the agency's other field", async () => {
  const admin = await createAdmin(server);
  const renaming = await holdLocks(server.databaseUrl, `UPDATE agencies SET name = 'Safa' WHERE id = $1`, [
    admin.agencyId,
  ]);
  const response = admin.patch('/agency', { contactPhone: '+902125550199' });
  await renaming.waitForBlockedWrites();

  await renaming.releaseLock();

  expect((await response).json()).toMatchObject({ name: 'Safa', contactPhone: '+902125550199' });
});

it.each([
  ['read the agency', (staff) => staff.get('/agency')],
  ['edit the agency', (staff) => staff.patch('/agency', { name: 'Safa Travel' })],
  ['list members', (staff) => staff.get('/agency/members')],
  ['remove a member', (staff) => staff.delete(`/agency/members/${staff.id}`)],
  ['issue an invitation', (staff) => staff.post('/agency/invitations', { role: 'admin' })],
  ['issue a reset code', (staff) => staff.post('/agency/reset-codes', { userId: staff.id })],
])('does not let staff %s', async (_title, sendRequest) => {
  expect((await sendRequest(await createStaff(await createAdmin(server)))).statusCode).toBe(403);
});

describe('DELETE /agency/members/:id', () => {
  async function createTourWithGuide() {
    const admin = await createAdmin(server);
    const tour = await createPublishedTour(admin);
    return { admin, tour, guide: await createAssignedStaff(admin, tour) };
  }

  it("ends access to the agency's tours on the next request", async () => {
    const { admin, tour, guide } = await createTourWithGuide();

    await admin.delete(`/agency/members/${guide.id}`);

    expect((await guide.get(`/tours/${tour.id}/content`)).statusCode).toBe(403);
  });

  it("emits the removal to the member's open socket", async () => {
    const { admin, guide } = await createTourWithGuide();
    const { getReceivedEvents } = await connectSocket(server, guide);

    await admin.delete(`/agency/members/${guide.id}`);

    expect(await getReceivedEvents('team:updated')).toEqual([{ userId: guide.id }]);
  });

  it("emits none of the tour's later events to the member's open socket", async () => {
    const { admin, tour, guide } = await createTourWithGuide();
    const { getReceivedEvents } = await connectSocket(server, guide);

    await admin.delete(`/agency/members/${guide.id}`);
    await createContentItem(admin, tour, 'announcements');

    expect(await getReceivedEvents('announcement:new')).toEqual([]);
  });

  it("removes the member from the tour's cached content", async () => {
    const { admin, tour, guide } = await createTourWithGuide();
    await admin.get(`/tours/${tour.id}/content`);

    await admin.delete(`/agency/members/${guide.id}`);

    expect((await admin.get(`/tours/${tour.id}/content`)).json().staff).toEqual([]);
  });

  it('leaves no assignment that was made during the removal', async () => {
    const admin = await createAdmin(server);
    const tour = await createPublishedTour(admin);
    const staff = await createStaff(admin);

    await Promise.all([
      admin.put(`/tours/${tour.id}/staff/${staff.id}`, { staffRole: 'guide' }),
      admin.delete(`/agency/members/${staff.id}`),
    ]);

    expect((await admin.get(`/tours/${tour.id}/content`)).json().staff).toEqual([]);
  });

  it('refuses the last admin', async () => {
    const admin = await createAdmin(server);

    expect((await admin.delete(`/agency/members/${admin.id}`)).json().code).toBe('LAST_ADMIN');
  });
});
