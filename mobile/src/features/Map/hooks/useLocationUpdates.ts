import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../../../context/SessionContext';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { deleteExpiredLocations, storeLastPings } from '../../../services/local/locationStore';
import { useActiveTourIds } from '../../Trip/hooks/useActiveTourIds';

import { getVisibleMembersQueryOptions } from './locationQueries';

/** Keeps the positions and help alerts of the active tours on the phone, and no others. */
export function useLocationUpdates(): void {
  const session = useSession();
  const activeTourIds = useActiveTourIds();

  useQueries({ queries: (activeTourIds ?? []).map((id) => getVisibleMembersQueryOptions(session, id)) });

  useServerEvent('ping:new', (ping) => {
    if (activeTourIds?.includes(ping.tourId)) storeLastPings(session.database, [ping]);
  });

  useEffect(() => {
    if (activeTourIds) deleteExpiredLocations(session.database, activeTourIds, new Date());
  }, [activeTourIds, session]);
}
