import {
  addCalendarDays,
  countDaysBetween,
  getWallClock,
  parseOffsetDateTime,
  type CalendarDate,
  type WallClock,
} from '../dates';

import type { LegTimes, MemberTour, TourDates } from './types';

export const WINDOW_DAYS_BEFORE_START = 3;
export const WINDOW_DAYS_AFTER_END = 1;

/** The first and last date on which a tour counts as the user's active tour. */
export function getActiveWindow(tour: TourDates): TourDates {
  return {
    startDate: addCalendarDays(tour.startDate, -WINDOW_DAYS_BEFORE_START),
    endDate: addCalendarDays(tour.endDate, WINDOW_DAYS_AFTER_END),
  };
}

export function isInActiveWindow(tour: TourDates, today: CalendarDate): boolean {
  const { startDate, endDate } = getActiveWindow(tour);
  return today >= startDate && today <= endDate;
}

/** `startDate` is day 1, and the date before it is day 0. */
export function getDayNumber(tour: Pick<TourDates, 'startDate'>, date: CalendarDate): number {
  return countDaysBetween(tour.startDate, date) + 1;
}

export function getDateOfDay(tour: Pick<TourDates, 'startDate'>, dayNumber: number): CalendarDate {
  return addCalendarDays(tour.startDate, dayNumber - 1);
}

export function getDayCount(tour: TourDates): number {
  return getDayNumber(tour, tour.endDate);
}

/**
 * Returns the UTC offset, in minutes, of the group's location: that of the last completed leg's arrival,
 * before that the first leg's departure, and without legs `defaultOffsetMinutes`.
 */
export function getTourUtcOffset(legs: readonly LegTimes[], now: Date, defaultOffsetMinutes: number): number {
  const [lastCompletedLeg] = legs
    .filter((leg) => Date.parse(leg.arriveAt) <= now.getTime())
    .sort((first, second) => Date.parse(second.arriveAt) - Date.parse(first.arriveAt));
  const [firstLeg] = [...legs].sort((first, second) => Date.parse(first.departAt) - Date.parse(second.departAt));
  const referenceTime = lastCompletedLeg?.arriveAt ?? firstLeg?.departAt;
  return referenceTime ? parseOffsetDateTime(referenceTime).utcOffsetMinutes : defaultOffsetMinutes;
}

export interface TourClock extends WallClock {
  dayNumber: number;
}

/** Returns the date and time where the group is. A tour without legs uses the device's time zone. */
export function getTourClock(tour: Pick<MemberTour, 'startDate' | 'legTimes'>, now: Date): TourClock {
  const wallClock = getWallClock(now, getTourUtcOffset(tour.legTimes, now, -now.getTimezoneOffset()));
  return { ...wallClock, dayNumber: getDayNumber(tour, wallClock.date) };
}

export function getActiveTours(tours: readonly MemberTour[], now: Date): MemberTour[] {
  return tours.filter((tour) => tour.status !== 'draft' && isInActiveWindow(tour, getTourClock(tour, now).date));
}

/** Returns the tours whose active window has not opened yet, soonest first. */
export function getUpcomingTours(tours: readonly MemberTour[], now: Date): MemberTour[] {
  return tours
    .filter((tour) => tour.status !== 'draft' && getTourClock(tour, now).date < getActiveWindow(tour).startDate)
    .sort((first, second) => countDaysBetween(second.startDate, first.startDate));
}
