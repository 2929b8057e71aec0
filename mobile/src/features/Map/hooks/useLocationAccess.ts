import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import type { LocationAccess } from '../../../services/device/location/LocationProvider';

import { locationKeys } from './locationQueries';

/** The system sends no event when location is switched off in its quick settings. */
const POLL_INTERVAL_MS = 3000;

/** Returns undefined until the first check has finished. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useServices();
  return useQuery({
    queryKey: locationKeys.access,
    queryFn: () => location.getAccess(),
    enabled: useIsScreenVisible(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  }).data;
}
