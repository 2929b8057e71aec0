import type { TourClock } from '@qafila/domain';

import type { Trip } from '../hooks/tripQueries';

export interface SectionProps extends Trip {
  now: Date;
  clock: TourClock;
}
