import {
  addCalendarDays,
  getSaudiDate,
  type CalendarDate,
  type JoinRequest,
  type JoinRequestInput,
  type StaffAssignmentInput,
  type Tour,
  type TourInput,
} from '@qafila/domain';

import { readBody } from './TestApi';
import { createPilgrim, createStaff, type TestUser, type UserFields } from './userFixtures';

/** Returns the date in Saudi Arabia, `dayOffset` days from now. */
export function getRelativeDate(dayOffset: number): CalendarDate {
  return addCalendarDays(getSaudiDate(new Date()), dayOffset);
}

/** By default the tour starts in 30 days and lasts 14. */
export function getTourInput({ startDate = getRelativeDate(30), ...fields }: Partial<TourInput> = {}): TourInput {
  return {
    title: 'Ramadan Umrah',
    description: 'Nine nights in Makkah and four in Madinah.',
    startDate,
    endDate: addCalendarDays(startDate, 13),
    departureCity: 'Istanbul',
    quota: 45,
    priceText: '€1,850',
    ...fields,
  };
}

export function createDraftTour(admin: TestUser, fields?: Partial<TourInput>): Promise<Tour> {
  return readBody(admin.post('/tours', getTourInput(fields)));
}

export async function createPublishedTour(admin: TestUser, fields?: Partial<TourInput>): Promise<Tour> {
  const tour = await createDraftTour(admin, fields);
  return readBody(admin.post(`/tours/${tour.id}/publish`));
}

/** Moves a 14-day tour so that today is its day `dayNumber`. Add its pilgrims first: a started tour takes no requests. */
export function moveTourToDay(admin: TestUser, tour: Tour, dayNumber: number): Promise<Tour> {
  return readBody(
    admin.patch(`/tours/${tour.id}`, {
      startDate: getRelativeDate(1 - dayNumber),
      endDate: getRelativeDate(14 - dayNumber),
    }),
  );
}

export function createJoinRequest(
  pilgrim: TestUser,
  tour: Tour,
  fields: Partial<JoinRequestInput> = {},
): Promise<JoinRequest> {
  return readBody(pilgrim.post(`/tours/${tour.id}/requests`, fields));
}

export async function createApprovedPilgrim(
  admin: TestUser,
  tour: Tour,
  { companions, note, ...userFields }: UserFields & Partial<JoinRequestInput> = {},
): Promise<TestUser & { request: JoinRequest }> {
  const pilgrim = await createPilgrim(admin.api, userFields);
  const { id } = await createJoinRequest(pilgrim, tour, { companions, note });
  return { ...pilgrim, request: await readBody(admin.post(`/requests/${id}/approve`)) };
}

/** By default a guide who may not review documents. */
export async function createAssignedStaff(
  admin: TestUser,
  tour: Tour,
  { staffRole = 'guide', canReviewDocs = false, ...userFields }: UserFields & Partial<StaffAssignmentInput> = {},
): Promise<TestUser> {
  const staff = await createStaff(admin, userFields);
  await readBody(admin.put(`/tours/${tour.id}/staff/${staff.id}`, { staffRole, canReviewDocs }));
  return staff;
}
