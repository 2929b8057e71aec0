import { getActiveTours } from '@qafila/domain';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppSelector } from '../../../store/hooks';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';

import { useHasRelayKeys } from './relayQueries';

export type RelayStopReason = 'disabled' | 'noActiveTour' | 'missingKeys';

interface RelayTour {
  tourId: string | undefined;
  /** Null when the relay should run for `tourId`. */
  stopReason: RelayStopReason | null;
}

/** A phone advertises one tour: the selected active one. Without an active tour, it fetches the next tour's keys. */
export function useRelayTour(): RelayTour {
  const isEnabled = useAppSelector((state) => state.settings.isRelayEnabled);
  const { currentTour, selectableTours } = useTourSelection();
  const activeTours = getActiveTours(selectableTours, useCurrentTime());
  const activeTour = activeTours.find(({ id }) => id === currentTour?.id) ?? activeTours[0];
  const tourId = (activeTour ?? selectableTours[0])?.id;
  const hasKeys = useHasRelayKeys(tourId);

  if (!isEnabled) return { tourId, stopReason: 'disabled' };
  if (!activeTour) return { tourId, stopReason: 'noActiveTour' };
  return { tourId, stopReason: hasKeys ? null : 'missingKeys' };
}
