import { getDayCount, type TourDates } from '@qafila/domain';
import type { TFunction } from 'i18next';

export interface DayHeadline {
  title: string;
  /** Absent before day 0 and after the last day, where the title is a phrase. */
  suffix?: string;
}

export function getDayHeadline(t: TFunction, tour: TourDates, dayNumber: number): DayHeadline {
  const dayCount = getDayCount(tour);
  if (dayNumber < 0) return { title: t('trip.startsIn', { count: 1 - dayNumber }) };
  if (dayNumber > dayCount) return { title: t('trip.ended') };
  return {
    title: t('common.dayNumber', { day: dayNumber }),
    suffix: dayNumber === 0 ? t('trip.startsTomorrow') : t('trip.ofTotal', { total: dayCount }),
  };
}
