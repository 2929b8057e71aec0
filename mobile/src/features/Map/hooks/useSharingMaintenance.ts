import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { readSharingState, writeSharingState } from '../../../services/local/sharingStore';
import { stopSharing } from '../../../services/location/locationSharing';
import { maintainLocationSharing } from '../../../services/location/maintainLocationSharing';
import { useMemberToursQuery } from '../../Trip/hooks/tripQueries';

/** Sends the pings, and applies a change of the shared tour's dates or the end of the membership. */
export function useSharingMaintenance(): void {
  const services = useServices();
  const session = useSession();
  const { data: tours } = useMemberToursQuery();

  useEffect(() => {
    const state = readSharingState(session.database);
    if (!state || !tours) return;
    const tour = tours.find(({ id }) => id === state.tour.id);
    if (tour) writeSharingState(session.database, { ...state, tour });
    else stopSharing(services, session).catch(session.reportUnexpectedError);
  }, [services, session, tours]);

  useEffect(() => maintainLocationSharing(services, session), [services, session]);
}
