import type { CalendarDate } from '../dates';

import { getAvailableSeatCount } from './seats';
import type { StoredTourStatus, TourDates, TourSeats, TourStatus } from './types';

/** Derives the status on read, so that no job can miss a transition and a freed seat reopens the tour. */
export function getTourStatus(
  tour: TourDates & TourSeats & { status: StoredTourStatus },
  today: CalendarDate,
): TourStatus {
  if (tour.status === 'draft') return 'draft';
  if (today > tour.endDate) return 'finished';
  if (today >= tour.startDate) return 'active';
  if (tour.status === 'closed' || getAvailableSeatCount(tour) === 0) return 'closed';
  return 'published';
}
