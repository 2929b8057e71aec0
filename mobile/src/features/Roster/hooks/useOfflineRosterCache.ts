import { hasTourPermission } from '@qafila/domain';
import { useQueries } from '@tanstack/react-query';

import { useSession } from '../../../context/SessionContext';
import { useOfflineTours } from '../../Trip/hooks/useOfflineTours';

import { getOwnRoomsQueryOptions, getRosterQueryOptions } from './rosterQueries';

/** Downloads the roster for staff, and the party's rooms for a pilgrim, before a screen asks for them. */
export function useOfflineRosterCache(): void {
  const { http } = useSession();
  const tours = useOfflineTours();
  const staffTours = tours.filter(({ membership }) => hasTourPermission(membership, 'superviseMembers'));
  const pilgrimTours = tours.filter((tour) => !staffTours.includes(tour));

  useQueries({ queries: staffTours.map(({ id }) => getRosterQueryOptions(http, id)) });
  useQueries({ queries: pilgrimTours.map(({ id }) => getOwnRoomsQueryOptions(http, id)) });
}
