import type { MemberTour } from '@qafila/domain';
import { useMemo } from 'react';

import { useTourSelection } from './useTourSelection';

/** An admin is a member of every tour of the agency. */
const MAX_OFFLINE_TOUR_COUNT = 5;

/** Returns the tours whose data is downloaded ahead of need. The current tour is one of them, also after its end. */
export function useOfflineTours(): MemberTour[] {
  const { currentTour, selectableTours } = useTourSelection();

  return useMemo(() => {
    const tours = selectableTours.slice(0, MAX_OFFLINE_TOUR_COUNT);
    return currentTour && !tours.includes(currentTour) ? [currentTour, ...tours] : tours;
  }, [currentTour, selectableTours]);
}
