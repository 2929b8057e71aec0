import type { TourContent } from '@qafila/domain';

import { assertSuccess, readBody } from '../testing';
import { reportReceipts, setRoom } from '../testing/guideFixtures';

import type { SeedContext, SeededTour } from './SeedContext';

const FIRST_ROOM_NUMBER = 1204;

/** Gives each party a room in the first hotel. Every fifth party has not seen the newest announcement. */
export async function seedGuideTools(
  { users: { leader } }: SeedContext,
  { tour, pilgrims }: SeededTour,
): Promise<void> {
  const { hotels, announcements } = await readBody<TourContent>(leader.get(`/tours/${tour.id}/content`));
  const [firstHotel] = hotels;
  if (!firstHotel) throw new Error(`Expected a hotel in tourId=${tour.id}`);

  for (const [index, pilgrim] of pilgrims.entries()) {
    await assertSuccess(setRoom(leader, pilgrim, firstHotel, String(FIRST_ROOM_NUMBER + index)));
    await assertSuccess(reportReceipts(pilgrim, index % 5 === 0 ? announcements.slice(1) : announcements));
  }
}
