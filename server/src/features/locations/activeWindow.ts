import { WINDOW_DAYS_AFTER_END, WINDOW_DAYS_BEFORE_START, type CalendarDate } from '@qafila/domain';

import { queryOptionalRow, type DatabaseClient } from '../../db/query';
import { ConflictError } from '../../errors';

export interface TourDay {
  tourId: string;
  today: CalendarDate;
}

export class OutsideActiveWindowError extends ConflictError {
  constructor({ tourId, today }: TourDay) {
    super('OUTSIDE_ACTIVE_WINDOW', `date=${today} is outside the active window of tourId=${tourId}`);
  }
}

/** isInActiveWindow as an SQL condition. Both parameters are SQL expressions. */
export function buildActiveWindowCondition(tourId: string, date: string): string {
  return `EXISTS (
    SELECT FROM tours
    WHERE id = ${tourId} AND status <> 'draft'
      AND ${date} BETWEEN start_date - ${WINDOW_DAYS_BEFORE_START} AND end_date + ${WINDOW_DAYS_AFTER_END})`;
}

/** Takes the tour id as $1 and the date as $2. */
export const ACTIVE_WINDOW_CONDITION = buildActiveWindowCondition('$1', '$2::date');

export async function assertActiveWindow(client: DatabaseClient, tourDay: TourDay): Promise<void> {
  const row = await queryOptionalRow(client, `SELECT WHERE ${ACTIVE_WINDOW_CONDITION}`, [
    tourDay.tourId,
    tourDay.today,
  ]);
  if (!row) throw new OutsideActiveWindowError(tourDay);
}
