import type { MemberTour } from '@qafila/domain';

import { useActiveTourIds } from '../../Trip/hooks/useActiveTourIds';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';

/** Returns the selected tour while it is in its active window. */
export function useMapTour(): MemberTour | undefined {
  const { currentTour } = useTourSelection();
  const activeTourIds = useActiveTourIds();
  return currentTour && activeTourIds?.includes(currentTour.id) ? currentTour : undefined;
}
