import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';

/** The label is "Today", "Yesterday" or the date, in the phone's time zone. */
export function useDayLabel(timestamp: string): { dayLabel: string; isToday: boolean } {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatFullDate } = useFormatters();
  const now = useCurrentTime();
  const dayCount = differenceInCalendarDays(now, timestamp);

  if (dayCount === 0) return { dayLabel: t('common.today'), isToday: true };
  if (dayCount === 1) return { dayLabel: t('chat.yesterday'), isToday: false };
  const formatDate = isSameYear(now, timestamp) ? formatWeekdayDate : formatFullDate;
  return { dayLabel: formatDate(timestamp), isToday: false };
}
