import type { Page, Tour, Traveller } from '@qafila/domain';

import { readBody } from './TestApi';
import type { TestUser } from './userFixtures';

export async function fetchTravellers(user: TestUser, tour: Tour): Promise<Traveller[]> {
  return (await readBody<Page<Traveller>>(user.get(`/tours/${tour.id}/travellers`))).items;
}
