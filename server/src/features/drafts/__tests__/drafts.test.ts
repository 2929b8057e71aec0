import { describe, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createContentItem,
  createDraftTour,
  createPublishedTour,
  getContentInputs,
  getRelativeDate,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();

describe('POST /tours/:id/duplicate', () => {
  const duplicateTour = (user, tour, startDate = getRelativeDate(200)) =>
    user.post(`/tours/${tour.id}/duplicate`, { title: 'Summer Umrah', startDate });

  it('creates a draft of the same length', async () => {
    const admin = await createAdmin(server);
    const tour = await createPublishedTour(admin, { quota: 30 });

    expect((await duplicateTour(admin, tour, '2096-02-20')).json()).toMatchObject({
      status: 'draft',
      title: 'Summer Umrah',
      startDate: '2096-02-20',
      endDate: '2096-03-04',
      quota: 30,
    });
  });

  it.each(['programme', 'hotels', 'legs', 'rituals'])(
    'copies every field of the %s to the new dates',
    async (collection) => {
      const admin = await createAdmin(server);
      const tour = await createPublishedTour(admin);
      const item = await createContentItem(admin, tour, collection, {
        lat: 21.4225,
        lng: 39.8262,
        arabicName: 'أجياد',
        reference: 'Quran 2:201',
      });

      const draft = (await duplicateTour(admin, tour)).json();

      expect((await admin.get(`/tours/${draft.id}/content`)).json()[collection]).toEqual([
        { ...item, ...getContentInputs(draft)[collection], id: expect.any(String), tourId: draft.id },
      ]);
    },
  );

  it('copies no members and no announcements', async () => {
    const admin = await createAdmin(server);
    const tour = await createPublishedTour(admin);
    await createApprovedPilgrim(admin, tour);
    await createAssignedStaff(admin, tour);
    await createContentItem(admin, tour, 'announcements');

    const draft = (await duplicateTour(admin, tour)).json();

    expect(draft.approvedCount).toBe(0);
    expect((await admin.get(`/tours/${draft.id}/requests`)).json().items).toEqual([]);
    expect((await admin.get(`/tours/${draft.id}/content`)).json()).toMatchObject({ staff: [], announcements: [] });
  });

  it('refuses a start date in the past', async () => {
    const admin = await createAdmin(server);

    const response = await duplicateTour(admin, await createPublishedTour(admin), getRelativeDate(-1));

    expect(response.json().fields).toEqual({ startDate: { code: 'dateInPast' } });
  });

  it("refuses the tour's leader", async () => {
    const admin = await createAdmin(server);
    const tour = await createPublishedTour(admin);
    const leader = await createAssignedStaff(admin, tour, { staffRole: 'leader' });

    expect((await duplicateTour(leader, tour)).statusCode).toBe(403);
  });
});

describe('DELETE /tours/:id', () => {
  it('deletes a draft that has content and staff', async () => {
    const admin = await createAdmin(server);
    const draft = await createDraftTour(admin);
    await createContentItem(admin, draft, 'hotels');
    await createAssignedStaff(admin, draft);

    await admin.delete(`/tours/${draft.id}`);

    expect((await admin.get(`/tours/${draft.id}`)).statusCode).toBe(404);
  });

  it('refuses a published tour', async () => {
    const admin = await createAdmin(server);
    const tour = await createPublishedTour(admin);

    expect((await admin.delete(`/tours/${tour.id}`)).json().code).toBe('TOUR_NOT_DRAFT');
  });
});
