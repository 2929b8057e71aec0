import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';

const MINUTES_PER_DAY = 1440;

/** Returns "now", "in 42 min" or, from 24 hours on, "in 2 days". */
export function useCountdownText(minuteCount: number): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (minuteCount < 1) return t('trip.countdown.now');
  if (minuteCount < MINUTES_PER_DAY) return t('trip.countdown.duration', { duration: formatDuration(minuteCount) });
  return t('trip.countdown.days', { count: Math.round(minuteCount / MINUTES_PER_DAY) });
}
