import { getDateOfDay } from '@qafila/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createContentItem,
  createDraftTour,
  createPilgrim,
  createPublishedTour,
  createStaff,
  getTourInput,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();
let admin;

beforeEach(async () => void (admin = await createAdmin(server)));
afterEach(() => vi.unstubAllEnvs());

it('returns 404 to a pilgrim for a draft', async () => {
  const draft = await createDraftTour(admin);
  const pilgrim = await createPilgrim(server);

  expect((await pilgrim.get(`/tours/${draft.id}`)).statusCode).toBe(404);
});

it('returns 403 when staff create a tour', async () => {
  const staff = await createStaff(admin);

  expect((await staff.post('/tours', getTourInput())).statusCode).toBe(403);
});

it.each(['٤٥', ' 45 '])('reads the quota "%s" as 45', async (quota) => {
  expect((await createDraftTour(admin, { quota })).quota).toBe(45);
});

it.each([
  ['2020-03-01', '2020-03-14', 'dateInPast'],
  ['2099-03-02', '2099-03-01', 'endBeforeStart'],
])('refuses a tour from %s to %s with %s', async (startDate, endDate, expectedCode) => {
  const response = await admin.post('/tours', getTourInput({ startDate, endDate }));

  expect(response.json().fields).toEqual({ endDate: { code: expectedCode } });
});

it.each(['Asia/Jakarta', 'America/Los_Angeles'])('returns the stored dates under TZ=%s', async (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  const dates = { startDate: '2099-03-01', endDate: '2099-03-14' };

  expect(await createDraftTour(admin, dates)).toMatchObject(dates);
});

it('keeps the fields that a PATCH omits', async () => {
  const tour = await createDraftTour(admin);

  const response = await admin.patch(`/tours/${tour.id}`, { title: 'Renamed' });

  expect(response.json()).toEqual({ ...tour, title: 'Renamed' });
});

it('refuses a quota below the approved count', async () => {
  const tour = await createPublishedTour(admin);
  await createApprovedPilgrim(admin, tour, { companions: 1 });

  expect((await admin.patch(`/tours/${tour.id}`, { quota: 1 })).json().code).toBe('QUOTA_BELOW_APPROVED_COUNT');
});

it('refuses to shorten a tour past a programme item', async () => {
  const tour = await createDraftTour(admin);
  await createContentItem(admin, tour, 'programme', { day: 14 });

  expect((await admin.patch(`/tours/${tour.id}`, { endDate: tour.startDate })).json().code).toBe(
    'PROGRAMME_OUTSIDE_TOUR',
  );
});

it('publishes a closed tour again', async () => {
  const tour = await createPublishedTour(admin);
  await admin.post(`/tours/${tour.id}/close`);

  expect((await admin.post(`/tours/${tour.id}/publish`)).json().status).toBe('published');
});

it.each([
  [0, 'published'],
  [1, 'active'],
  [14, 'active'],
  [15, 'finished'],
])('derives the status on day %i of 14 as %s', async (dayNumber, expectedStatus) => {
  const tour = await createPublishedTour(admin);
  server.setDate(getDateOfDay(tour, dayNumber));

  expect((await admin.get(`/tours/${tour.id}`)).json().status).toBe(expectedStatus);
});

it("summarises the itinerary from each day's programme titles", async () => {
  const tour = await createPublishedTour(admin);
  await createContentItem(admin, tour, 'programme', { day: 1, time: '21:00', title: 'First umrah' });
  await createContentItem(admin, tour, 'programme', { day: 1, time: '09:00', title: 'Flight' });

  expect((await admin.get(`/tours/${tour.id}`)).json().itinerary).toEqual([
    { day: 1, titles: ['Flight', 'First umrah'] },
  ]);
});
