import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { readSharingState, SHARING_TOPIC, type SharingState } from '../../../services/local/sharingStore';
import { startSharing, stopSharing } from '../../../services/location/locationSharing';

import { locationKeys } from './locationQueries';

/** Returns null while sharing is off. */
export function useSharingState(): SharingState | null {
  return useLocalQuery(SHARING_TOPIC, readSharingState);
}

/** The mutation takes the switch's new value. Sharing stays off when the user denies location access. */
export function useSharingMutation(state: SharingState): AppMutation<boolean> {
  const services = useServices();
  const session = useSession();

  return useAppMutation({
    invalidatedKeys: [locationKeys.access],
    async mutationFn(isEnabled: boolean) {
      if (!isEnabled) return stopSharing(services, session);
      if ((await services.location.requestAccess()) === 'granted') await startSharing(services, session, state);
    },
  });
}
