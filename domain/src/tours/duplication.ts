import type { CalendarDate } from '../dates';
import { createDateField, createObjectSchema, createRule, createTextField, LIMITS, type InputSchema } from '../input';

import { getDateOfDay, getDayCount } from './activeTour';
import type { Tour, TourDates } from './types';

export type TourDuplicationInput = Pick<Tour, 'title' | 'startDate'>;

export function createTourDuplicationSchema(today: CalendarDate): InputSchema<TourDuplicationInput> {
  return createObjectSchema({
    title: createTextField(LIMITS.nameLength),
    startDate: createDateField().test(createRule('dateInPast', (startDate: CalendarDate) => startDate >= today)),
  });
}

/** Returns the dates of a tour as long as `tour` that starts on `startDate`. */
export function shiftTourDates(tour: TourDates, startDate: CalendarDate): TourDates {
  return { startDate, endDate: getDateOfDay({ startDate }, getDayCount(tour)) };
}
