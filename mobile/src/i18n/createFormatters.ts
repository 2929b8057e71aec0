import {
  DAY_MS,
  formatPhone,
  getDateOfDay,
  MINUTE_MS,
  type CalendarDate,
  type Locale,
  type TourDates,
} from '@qafila/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { joinDetails } from '../utils/joinDetails';

const DATE_LOCALES = { en: enGB, ar, tr, id };

export interface Formatters {
  /** Formats a calendar date, or an ISO timestamp in the phone's time zone, with a date-fns pattern. */
  formatWithPattern: (isoText: string, pattern: string) => string;
  /** Wed 6 Jan */
  formatWeekdayDate: (date: CalendarDate) => string;
  /** Day 1 · Wed 6 Jan */
  formatTourDay: (tour: TourDates, day: number) => string;
  /** 6 Jan 2027 */
  formatFullDate: (date: CalendarDate) => string;
  /** 8–21 Feb, or 26 Feb – 10 Mar. A range that ends in another year names it. */
  formatDateRange: (startDate: CalendarDate, endDate: CalendarDate) => string;
  /** 2 h 25 min */
  formatDuration: (minuteCount: number) => string;
  /** 12 min ago */
  formatTimeAgo: (timestamp: string, now: Date) => string;
  /** Keeps a number, such as a document's, left-to-right inside right-to-left text. */
  formatLeftToRight: (text: string) => string;
  formatPhone: (phone: string) => string;
}

export function createFormatters(t: TFunction, locale: Locale): Formatters {
  function formatWithPattern(isoText: string, pattern: string): string {
    return format(parseISO(isoText), pattern, { locale: DATE_LOCALES[locale] });
  }

  function formatWeekdayDate(date: CalendarDate): string {
    return formatWithPattern(date, t('common.weekdayDatePattern'));
  }

  function formatLeftToRight(text: string): string {
    return locale === 'ar' ? `\u2066${text}\u2069` : text;
  }

  return {
    formatWithPattern,
    formatLeftToRight,
    // No-break spaces keep the number on one line.
    formatPhone: (phone) => formatLeftToRight(formatPhone(phone).replaceAll(' ', '\u00A0')),
    formatWeekdayDate,
    formatTourDay: (tour, day) =>
      joinDetails(t('common.dayNumber', { day }), formatWeekdayDate(getDateOfDay(tour, day))),
    formatFullDate: (date) => formatWithPattern(date, 'd MMM yyyy'),
    formatDateRange(startDate, endDate) {
      const isCurrentYear = endDate.startsWith(String(new Date().getFullYear()));
      const endText = formatWithPattern(endDate, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
      if (startDate === endDate) return endText;
      if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${formatWithPattern(startDate, 'd')}–${endText}`;
      return `${formatWithPattern(startDate, 'd MMM')} – ${endText}`;
    },
    formatDuration(minuteCount) {
      const hours = Math.floor(minuteCount / 60);
      const minutes = Math.floor(minuteCount % 60);
      if (hours === 0) return t('common.duration.minutes', { minutes });
      return minutes === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
    },
    formatTimeAgo(timestamp, now) {
      const elapsedMs = now.getTime() - Date.parse(timestamp);
      const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
      if (minuteCount < 1) return t('common.ago.now');
      if (minuteCount < 60) return t('common.ago.minutes', { count: minuteCount });
      if (elapsedMs < DAY_MS) return t('common.ago.hours', { count: Math.floor(minuteCount / 60) });
      const dayCount = differenceInCalendarDays(now, parseISO(timestamp));
      return dayCount <= 1 ? t('common.ago.yesterday') : t('common.ago.days', { count: dayCount });
    },
  };
}
