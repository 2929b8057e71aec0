import { beforeAll, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createDraftTour,
  createPublishedTour,
  getContentInputs,
  getTourInput,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();
const assignment = { staffRole: 'leader', canReviewDocs: true };

let tour, draft, guide, pilgrim, otherAdmin, otherTour;

beforeAll(async () => {
  const admin = await createAdmin(server);
  tour = await createPublishedTour(admin);
  draft = await createDraftTour(admin);
  guide = await createAssignedStaff(admin, tour);
  pilgrim = await createApprovedPilgrim(admin, tour);
  otherAdmin = await createAdmin(server);
  otherTour = await createPublishedTour(otherAdmin);
});

it.each([
  ['remove its staff', 404, () => otherAdmin.delete(`/agency/members/${guide.id}`)],
  ['reset its staff', 404, () => otherAdmin.post('/agency/reset-codes', { userId: guide.id })],
  ['reset its pilgrim', 404, () => otherAdmin.post('/agency/reset-codes', { userId: pilgrim.id })],
  ['assign its staff', 404, () => otherAdmin.put(`/tours/${otherTour.id}/staff/${guide.id}`, assignment)],
  ['unassign its staff', 403, () => otherAdmin.delete(`/tours/${tour.id}/staff/${guide.id}`)],
  ['join its tour', 403, () => otherAdmin.put(`/tours/${tour.id}/staff/${otherAdmin.id}`, assignment)],
  ['read its content', 403, () => otherAdmin.get(`/tours/${tour.id}/content`)],
  [
    'post to its tour',
    403,
    () => otherAdmin.post(`/tours/${tour.id}/announcements`, getContentInputs(tour).announcements),
  ],
  ['edit its tour', 403, () => otherAdmin.patch(`/tours/${tour.id}`, { quota: 5 })],
  ['close its tour', 403, () => otherAdmin.post(`/tours/${tour.id}/close`)],
  ['duplicate its tour', 403, () => otherAdmin.post(`/tours/${tour.id}/duplicate`, getTourInput())],
  ['publish its draft', 404, () => otherAdmin.post(`/tours/${draft.id}/publish`)],
  ['delete its draft', 404, () => otherAdmin.delete(`/tours/${draft.id}`)],
  ['list its requests', 403, () => otherAdmin.get(`/tours/${tour.id}/requests`)],
  ["cancel its pilgrim's request", 404, () => otherAdmin.post(`/requests/${pilgrim.request.id}/cancel`)],
])("does not let another agency's admin %s", async (_title, expectedStatus, sendRequest) => {
  expect((await sendRequest()).statusCode).toBe(expectedStatus);
});

it('ignores an agency id in PATCH /agency', async () => {
  await otherAdmin.patch('/agency', { id: tour.agencyId, name: 'Safa Travel' });

  expect((await pilgrim.get(`/tours/${tour.id}`)).json().agencyName).toBe(tour.agencyName);
});
