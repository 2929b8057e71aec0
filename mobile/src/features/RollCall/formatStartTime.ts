import type { Formatters } from '../../i18n/createFormatters';
import type { RollCall } from '../../services/local/rollCallStore';
import { joinDetails } from '../../utils/joinDetails';

/** 8 Jan · 13:48, in the phone's time zone. */
export function formatStartTime({ formatWithPattern }: Formatters, { startedAt }: RollCall): string {
  return joinDetails(formatWithPattern(startedAt, 'd MMM'), formatWithPattern(startedAt, 'HH:mm'));
}
