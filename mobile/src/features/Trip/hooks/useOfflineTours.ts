import type { MemberTour } from '@qafila/domain';
import { useMemo } from 'react';

import { useTourSelection } from './useTourSelection';

/** An admin is a member of every tour of the agency. */
const MAX_OFFLINE_TOUR_COUNT = 5;

/** Returns the tours whose data is downloaded ahead of need. */
export function useOfflineTours(): MemberTour[] {
  const { selectableTours } = useTourSelection();
  return useMemo(() => selectableTours.slice(0, MAX_OFFLINE_TOUR_COUNT), [selectableTours]);
}
