import { addCalendarDays, type StaffAssignmentInput, type Tour, type TourInput } from '@qafila/domain';
import { executeStatement } from '@qafila/server/src/db/query';

import { createContentItem, createDraftTour, readBody, type TestUser } from '../testing';

import { getHotels, getLegs, getProgramme, type Airline } from './itinerary';
import type { SeedContext } from './SeedContext';

export interface TourPlan extends Omit<TourInput, 'startDate' | 'endDate'> {
  /** The last digit of the tour's fixed id, which selects its cover. */
  idDigit: number;
  startsInDays: number;
  dayCount: number;
  airline: Airline;
}

async function assignStaff(
  admin: TestUser,
  tour: Tour,
  staff: TestUser,
  assignment: StaffAssignmentInput,
): Promise<void> {
  await readBody(admin.put(`/tours/${tour.id}/staff/${staff.id}`, assignment));
}

/** Creates a published tour with its programme, hotels, legs and both staff logins. */
export async function seedTour({ pool, today, users }: SeedContext, plan: TourPlan): Promise<Tour> {
  const { admin, leader, guide } = users;
  const startDate = addCalendarDays(today, plan.startsInDays);
  const draft = await createDraftTour(admin, {
    ...plan,
    startDate,
    endDate: addCalendarDays(startDate, plan.dayCount - 1),
  });
  const tourId = `00000000-0000-4000-8000-00000000000${plan.idDigit}`;
  await executeStatement(pool, 'UPDATE tours SET id = $2 WHERE id = $1', [draft.id, tourId]);
  const tour = await readBody<Tour>(admin.post(`/tours/${tourId}/publish`));

  await assignStaff(admin, tour, leader, { staffRole: 'leader', canReviewDocs: true });
  await assignStaff(admin, tour, guide, { staffRole: 'guide', canReviewDocs: false });
  for (const item of getProgramme(plan.dayCount)) await createContentItem(admin, tour, 'programme', item);
  for (const hotel of getHotels(tour)) await createContentItem(admin, tour, 'hotels', hotel);
  for (const leg of getLegs(tour, plan.airline)) await createContentItem(admin, tour, 'legs', leg);
  return tour;
}
