import type { JoinRequest, Page, Tour, TourInput, Traveller } from '@qafila/domain';

import { readBody, type TestApi } from './TestApi';
import { createApprovedPilgrim, createPublishedTour } from './tourFixtures';
import { createAdmin, type TestUser } from './userFixtures';

export async function fetchTravellers(user: TestUser, tour: Tour): Promise<Traveller[]> {
  return (await readBody<Page<Traveller>>(user.get(`/tours/${tour.id}/travellers`))).items;
}

interface TourWithParty {
  admin: TestUser;
  tour: Tour;
  pilgrim: TestUser & { request: JoinRequest };
  travellers: Traveller[];
}

/** Creates an agency with one published tour and one approved party. */
export async function createTourWithParty(
  api: TestApi,
  { companions, ...tourFields }: Partial<TourInput> & { companions?: number } = {},
): Promise<TourWithParty> {
  const admin = await createAdmin(api);
  const tour = await createPublishedTour(admin, tourFields);
  const pilgrim = await createApprovedPilgrim(admin, tour, { companions });
  return { admin, tour, pilgrim, travellers: await fetchTravellers(pilgrim, tour) };
}
