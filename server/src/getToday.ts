import { getSaudiDate, type CalendarDate } from '@qafila/domain';

import type { ServerContext } from './context';

/** The server's date is the one in Saudi Arabia. */
export function getToday(context: ServerContext): CalendarDate {
  return getSaudiDate(context.getCurrentTime());
}
