import type { InferType } from 'yup';

import { isCalendarDate, type CalendarDate } from '../dates';
import {
  allowNull,
  createDateField,
  createDateRangeRule,
  createIntegerField,
  createObjectSchema,
  createOptionalTextField,
  createRule,
  createTextField,
  LIMITS,
  type InputSchema,
} from '../input';

import { getDayCount } from './activeTour';
import type { Tour } from './types';

export type TourInput = Pick<
  Tour,
  'title' | 'description' | 'startDate' | 'endDate' | 'departureCity' | 'quota' | 'priceText'
>;

/** `storedEndDate` is accepted even in the past, so that a finished tour stays editable. */
export function createTourSchema(today: CalendarDate, storedEndDate?: CalendarDate): InputSchema<TourInput> {
  return createObjectSchema({
    title: createTextField(LIMITS.nameLength),
    description: createOptionalTextField(LIMITS.bodyLength),
    startDate: createDateField(),
    endDate: createDateField()
      .test(createDateRangeRule('endBeforeStart', 'startDate', (startDate, endDate) => endDate >= startDate))
      .test(createRule('dateInPast', (endDate: CalendarDate) => endDate >= today || endDate === storedEndDate))
      .test(
        createDateRangeRule(
          'tourTooLong',
          'startDate',
          (startDate, endDate) => getDayCount({ startDate, endDate }) <= LIMITS.tourDayCount,
          LIMITS.tourDayCount,
        ),
      ),
    departureCity: createTextField(LIMITS.nameLength),
    quota: createIntegerField(1, LIMITS.quota),
    priceText: createTextField(LIMITS.nameLength),
  });
}

export const tourFilterSchema = createObjectSchema({
  month: allowNull(
    createTextField(7).test(createRule('invalidDate', (month: string) => isCalendarDate(`${month}-01`))),
  ),
  departureCity: allowNull(createTextField(LIMITS.nameLength)),
  cursor: allowNull(createTextField(LIMITS.nameLength)),
});
export type TourFilter = InferType<typeof tourFilterSchema>;
