import type { Position } from '@qafila/domain';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';

import { locationKeys } from './locationQueries';
import { useLocationAccess } from './useLocationAccess';

const POLL_INTERVAL_MS = 15_000;

/** Follows the phone's position while the screen is visible. It never prompts, and sends the position nowhere. */
export function useOwnPosition(): Position | null {
  const { location } = useServices();
  const isGranted = useLocationAccess() === 'granted';
  const { data: position = null } = useQuery({
    queryKey: locationKeys.ownPosition,
    queryFn: () => location.getPosition(POLL_INTERVAL_MS),
    enabled: useIsScreenVisible() && isGranted,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
  return isGranted ? position : null;
}
