import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';

import type { CalendarDate } from '../dates';

const HIJRI_MONTHS = [
  'muharram',
  'safar',
  'rabiAlAwwal',
  'rabiAlThani',
  'jumadaAlUla',
  'jumadaAlAkhirah',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhulQadah',
  'dhulHijjah',
] as const;

export interface HijriDate {
  year: number;
  month: (typeof HIJRI_MONTHS)[number];
  day: number;
}

/** Converts to the Umm al-Qura calendar, which Saudi Arabia uses. */
export function getHijriDate(date: CalendarDate): HijriDate {
  const { year, month: monthNumber, day } = toCalendar(parseDate(date), new IslamicUmalquraCalendar());
  const month = HIJRI_MONTHS[monthNumber - 1];
  if (!month) throw new RangeError(`date=${date} converts to monthNumber=${monthNumber}`);
  return { year, month, day };
}
