import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { revalidateSharing } from '../../../services/location/locationSharing';

import { useLocationAccess } from './useLocationAccess';

/** Returns why the phone gives the app no location, or null when it may. */
export function useSharingBlockReason(): 'denied' | 'servicesOff' | null {
  const services = useServices();
  const session = useSession();
  const access = useLocationAccess();
  const isBlocked = access === 'denied' || access === 'servicesOff';

  // Turns the switch off together with the banner's appearance, instead of at the next ping.
  useEffect(() => {
    if (isBlocked) revalidateSharing(services, session).catch(session.reportUnexpectedError);
  }, [isBlocked, services, session]);

  return isBlocked ? access : null;
}
