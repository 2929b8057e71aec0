import { randomUUID } from 'node:crypto';

import type { HelpEventInput, PingInput, Tour } from '@qafila/domain';

import { readBody, type TestApi } from './TestApi';
import { createApprovedPilgrim, createAssignedStaff, createTourInActiveWindow } from './tourFixtures';
import { type TestUser } from './userFixtures';

/** A tour in its active window, with its leader and two pilgrims. */
export async function createTravellingGroup(api: TestApi) {
  const { admin, tour } = await createTourInActiveWindow(api);
  return {
    admin,
    tour,
    leader: await createAssignedStaff(admin, tour, { staffRole: 'leader' }),
    pilgrim: await createApprovedPilgrim(admin, tour),
    otherPilgrim: await createApprovedPilgrim(admin, tour, { fullName: 'Omar Şahin' }),
  };
}

export function buildPing(tour: Pick<Tour, 'id'>, fields: Partial<PingInput> = {}): PingInput {
  const at = new Date().toISOString();
  return { id: randomUUID(), tourId: tour.id, lat: 21.4225, lng: 39.8262, accuracyM: 10, at, ...fields };
}

export async function uploadPing(user: TestUser, tour: Tour, fields?: Partial<PingInput>): Promise<PingInput> {
  const ping = buildPing(tour, fields);
  await readBody(user.post(`/tours/${tour.id}/pings`, { pings: [ping] }));
  return ping;
}

export function buildHelpRaise(
  tour: Pick<Tour, 'id'>,
  requester: Pick<TestUser, 'id'>,
  fields: Partial<HelpEventInput> = {},
): HelpEventInput {
  return {
    id: randomUUID(),
    tourId: tour.id,
    requesterId: requester.id,
    alertId: randomUUID(),
    type: 'raise',
    at: new Date().toISOString(),
    position: null,
    ...fields,
  };
}
