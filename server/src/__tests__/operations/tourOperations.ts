import { createAssignedStaff, createDraftTour, getRelativeDate, getTourInput, readBody } from '../../test-utils';

import { allowOnly, SIGNED_IN, STAFF } from './callers';
import { getTourParams, type Operation } from './Operation';

/** A draft with the same staff as the scenario's tour. */
async function createDraftParams({ admin, leader, reviewer, guide }) {
  const { id } = await createDraftTour(admin);
  await readBody(admin.put(`/tours/${id}/staff/${leader.id}`, { staffRole: 'leader' }));
  await readBody(admin.put(`/tours/${id}/staff/${reviewer.id}`, { staffRole: 'guide', canReviewDocs: true }));
  await readBody(admin.put(`/tours/${id}/staff/${guide.id}`, { staffRole: 'guide' }));
  return { params: { tourId: id } };
}

export const TOUR_OPERATIONS: Operation[] = [
  {
    route: 'GET /tours',
    access: allowOnly(...SIGNED_IN),
    createInput: ({ tour }) => ({
      query: {
        month: tour.startDate.slice(0, 7),
        departureCity: 'Istanbul',
        cursor: `${getRelativeDate(0)}_${tour.id}`,
      },
    }),
  },
  { route: 'GET /tours/filters', access: allowOnly(...SIGNED_IN) },
  { route: 'GET /me/tours', access: allowOnly(...SIGNED_IN) },
  {
    route: 'POST /tours',
    access: allowOnly('admin', 'otherAgencyAdmin'),
    createInput: () => ({ body: getTourInput() }),
  },
  { route: 'GET /tours/:tourId', variant: 'published', access: allowOnly(...SIGNED_IN), createInput: getTourParams },
  { route: 'GET /tours/:tourId', variant: 'draft', access: allowOnly(...STAFF), createInput: createDraftParams },
  {
    route: 'PATCH /tours/:tourId',
    access: allowOnly('admin'),
    createInput: async (scenario) => ({ ...(await createDraftParams(scenario)), body: getTourInput({ quota: 50 }) }),
  },
  { route: 'DELETE /tours/:tourId', access: allowOnly('admin'), createInput: createDraftParams },
  { route: 'POST /tours/:tourId/publish', access: allowOnly('admin'), createInput: createDraftParams },
  {
    route: 'POST /tours/:tourId/close',
    access: allowOnly('admin'),
    async createInput(scenario) {
      const { params } = await createDraftParams(scenario);
      await readBody(scenario.admin.post(`/tours/${params.tourId}/publish`));
      return { params };
    },
  },
  {
    route: 'POST /tours/:tourId/duplicate',
    access: allowOnly('admin'),
    createInput: ({ tour }) => ({
      params: { tourId: tour.id },
      body: { title: 'Shawwal Umrah', startDate: getRelativeDate(60) },
    }),
  },
  {
    route: 'PUT /tours/:tourId/staff/:userId',
    access: allowOnly('admin'),
    createInput: async ({ admin, tour }) => ({
      params: { tourId: tour.id, userId: (await createAssignedStaff(admin, tour)).id },
      body: { staffRole: 'leader', canReviewDocs: true },
    }),
  },
  {
    route: 'DELETE /tours/:tourId/staff/:userId',
    access: allowOnly('admin'),
    createInput: async ({ admin, tour }) => ({
      params: { tourId: tour.id, userId: (await createAssignedStaff(admin, tour)).id },
    }),
  },
];
