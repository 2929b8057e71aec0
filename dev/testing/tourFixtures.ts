import {
  addCalendarDays,
  getSaudiDate,
  shiftTourDates,
  type CalendarDate,
  type JoinRequest,
  type JoinRequestInput,
  type StaffAssignmentInput,
  type Tour,
  type TourInput,
} from '@qafila/domain';

import { readBody, type TestApi } from './TestApi';
import { createAdmin, createPilgrim, createStaff, type TestUser, type UserFields } from './userFixtures';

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

/**
 * Creates an agency with a tour that starts in 2 days. The tour takes requests and is in its active window
 * in every device time zone, also when midnight passes during the test.
 */
export async function createTourInActiveWindow(
  api: TestApi,
  fields?: Partial<TourInput>,
): Promise<{ admin: TestUser; tour: Tour }> {
  const admin = await createAdmin(api);
  return { admin, tour: await createPublishedTour(admin, { startDate: getRelativeDate(2), ...fields }) };
}

/** Add the tour's pilgrims first: a started tour takes no requests. */
export function moveTourToDate(admin: TestUser, tour: Tour, startDate: CalendarDate): Promise<Tour> {
  return readBody(admin.patch(`/tours/${tour.id}`, shiftTourDates(tour, startDate)));
}

/** Moves the tour so that today is its day `dayNumber`. */
export function moveTourToDay(admin: TestUser, tour: Tour, dayNumber: number): Promise<Tour> {
  return moveTourToDate(admin, tour, getRelativeDate(1 - dayNumber));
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
