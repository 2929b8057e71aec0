import { fetchTravellers } from '@qafila/dev/testing/travellerFixtures';

import { createApprovedPilgrim, createJoinRequest, createPilgrim, createPublishedTour } from '../../test-utils';

import { allowOnly, MEMBERS, SIGNED_IN, STAFF } from './callers';
import { getTourParams, type Operation } from './Operation';

function getDecisionInput(request) {
  return { params: { id: request.id }, body: { reason: 'As agreed by phone' } };
}

async function createDecisionInput({ server, tour }) {
  return getDecisionInput(await createJoinRequest(await createPilgrim(server), tour));
}

export const REQUEST_OPERATIONS: Operation[] = [
  { route: 'GET /me/requests', access: allowOnly(...SIGNED_IN) },
  { route: 'GET /tours/:tourId/requests', access: allowOnly(...STAFF), createInput: getTourParams },
  {
    route: 'POST /tours/:tourId/requests',
    access: { allowed: ['newUser'], refused: ['anonymous'] },
    createInput: ({ tour }) => ({ params: { tourId: tour.id }, body: { companions: 1, note: 'With my wife' } }),
  },
  { route: 'POST /requests/:id/approve', access: allowOnly('admin', 'leader'), createInput: createDecisionInput },
  { route: 'POST /requests/:id/reject', access: allowOnly('admin', 'leader'), createInput: createDecisionInput },
  { route: 'POST /requests/:id/waitlist', access: allowOnly('admin', 'leader'), createInput: createDecisionInput },
  {
    route: 'POST /requests/:id/cancel',
    variant: 'approved',
    access: allowOnly('admin'),
    createInput: async ({ admin, tour }) => getDecisionInput((await createApprovedPilgrim(admin, tour)).request),
  },
  {
    route: 'POST /requests/:id/cancel',
    variant: 'pending',
    access: allowOnly('pilgrim', 'admin'),
    createInput: async ({ admin, pilgrim }) =>
      getDecisionInput(await createJoinRequest(pilgrim, await createPublishedTour(admin))),
  },
  { route: 'GET /tours/:tourId/travellers', access: allowOnly(...MEMBERS), createInput: getTourParams },
  {
    route: 'PATCH /travellers/:id',
    access: allowOnly('pilgrim'),
    async createInput({ pilgrim, tour }) {
      const [, companion] = await fetchTravellers(pilgrim, tour);
      return { params: { id: companion.id }, body: { fullName: 'Zehra Demir' } };
    },
  },
];
