import { getHijriDate, type CalendarDate } from '@qafila/domain';
import type { TFunction } from 'i18next';

/** 30 Rajab 1448 */
export function formatHijriDate(t: TFunction, date: CalendarDate): string {
  const { day, month, year } = getHijriDate(date);
  return `${day} ${t(`rituals.hijriMonth.${month}`)} ${year}`;
}
