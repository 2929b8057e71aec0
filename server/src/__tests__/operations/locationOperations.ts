import { buildHelpRaise, buildPing } from '../../test-utils';

import { allowOnly, MEMBERS, STAFF } from './callers';
import { PERSONAL_DATA } from './createScenario';
import { getTourParams, type Operation } from './Operation';

const PILGRIM_POSITION = { lat: PERSONAL_DATA.latitude, lng: PERSONAL_DATA.longitude };

function buildCallerPing({ tour, pilgrim }, caller) {
  return buildPing(tour, caller === pilgrim ? PILGRIM_POSITION : {});
}

export const LOCATION_OPERATIONS: Operation[] = [
  {
    route: 'EMIT ping:send',
    access: allowOnly(...MEMBERS),
    createInput: (scenario, caller) => ({ body: buildCallerPing(scenario, caller) }),
  },
  {
    route: 'POST /tours/:tourId/pings',
    access: allowOnly(...MEMBERS),
    createInput: (scenario, caller) => ({
      ...getTourParams(scenario),
      body: { pings: [buildCallerPing(scenario, caller)] },
    }),
  },
  { route: 'GET /tours/:tourId/locations', access: allowOnly(...MEMBERS), createInput: getTourParams },
  { route: 'GET /tours/:tourId/members', access: allowOnly(...MEMBERS), createInput: getTourParams },
  {
    route: 'EMIT help:send',
    variant: 'raise',
    access: allowOnly('pilgrim'),
    createInput({ tour, pilgrim }) {
      const position = { ...PILGRIM_POSITION, accuracyM: 10, at: new Date().toISOString() };
      return { body: buildHelpRaise(tour, pilgrim, { position }) };
    },
  },
  {
    route: 'EMIT help:send',
    variant: 'answer',
    access: allowOnly(...STAFF),
    createInput: ({ tour, pilgrim }) => ({ body: buildHelpRaise(tour, pilgrim, { type: 'answer' }) }),
  },
  {
    route: 'POST /help-events',
    access: allowOnly('pilgrim'),
    createInput: ({ tour, pilgrim }) => ({ body: buildHelpRaise(tour, pilgrim) }),
  },
  { route: 'GET /tours/:tourId/help-events', access: allowOnly(...MEMBERS), createInput: getTourParams },
];
