import type { LocationPing, VisibleMember } from '@qafila/domain';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSession } from '../../../context/SessionContext';
import type { AccountDatabase } from '../../../db/accountDatabase';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { fetchHelpEvents, fetchLastPings, fetchVisibleMembers } from '../../../services/api/locations';
import {
  deleteFormerMemberLocations,
  LAST_PINGS_TOPIC,
  readLastPings,
  storeHelpEvents,
  storeLastPings,
} from '../../../services/local/locationStore';
import type { Session } from '../../../services/session/createSession';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { tripKeys } from '../../Trip/hooks/tripQueries';

export const locationKeys = {
  access: ['locationAccess'],
  ownPosition: ['ownPosition'],
  visibleMembers: (tourId: string) => [...tripKeys.tour(tourId), 'visibleMembers'],
};

/** Pings and help events go to SQLite, where they merge with those from the socket and from Bluetooth. */
async function syncTourLocations(
  { http, database, userId }: Session,
  tourId: string,
  signal: AbortSignal,
): Promise<VisibleMember[]> {
  const [members, pings, helpEvents] = await Promise.all([
    fetchVisibleMembers(http, tourId),
    fetchLastPings(http, tourId),
    fetchHelpEvents(http, tourId),
  ]);
  // A sign-out aborts the query, and its erased database must stay empty.
  if (signal.aborted) return members;
  storeLastPings(database, pings);
  storeHelpEvents(database, helpEvents);
  deleteFormerMemberLocations(database, tourId, [userId, ...members.map((member) => member.userId)]);
  return members;
}

export function getVisibleMembersQueryOptions(session: Session, tourId: string): UseQueryOptions<VisibleMember[]> {
  return {
    ...PERSISTED_QUERY,
    queryKey: locationKeys.visibleMembers(tourId),
    queryFn: ({ signal }) => syncTourLocations(session, tourId, signal),
  };
}

export function useVisibleMembersQuery(tourId: string): UseQueryResult<VisibleMember[]> {
  return useQuery(getVisibleMembersQueryOptions(useSession(), tourId));
}

/** Returns the last ping of each member that the user may see, by user id. It is live, and works offline. */
export function useLastPings(tourId: string): Map<string, LocationPing> {
  const readPingsByUserId = useCallback(
    (database: AccountDatabase) => new Map(readLastPings(database, tourId).map((ping) => [ping.userId, ping])),
    [tourId],
  );
  return useLocalQuery(LAST_PINGS_TOPIC, readPingsByUserId);
}
