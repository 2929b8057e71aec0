import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useObservable } from '../../../hooks/useObservable';
import type { LocationAccess } from '../../../services/device/location/LocationProvider';

export const LOCATION_ACCESS_KEY = ['locationAccess'];

/** The system sends no event when location is switched off in its quick settings. */
const POLL_INTERVAL_MS = 3000;

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useObservable(useServices().isInForeground) && isFocused;
}

/** Returns undefined until the first check has finished. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useServices();
  return useQuery({
    queryKey: LOCATION_ACCESS_KEY,
    queryFn: () => location.getAccess(),
    enabled: useIsScreenVisible(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  }).data;
}
