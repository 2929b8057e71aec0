import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getTourContentQueryOptions, tripKeys, useMemberToursQuery } from './tripQueries';
import { useOfflineTours } from './useOfflineTours';
import { useSession } from '../../../context/SessionContext';

/** Downloads tour content before a screen asks for it, and removes the data of tours that the user has left. */
export function useOfflineTourCache(): void {
  const { http, queryClient } = useSession();
  const { data: memberTours } = useMemberToursQuery();

  useQueries({ queries: useOfflineTours().map(({ id }) => getTourContentQueryOptions(http, id)) });

  useEffect(() => {
    if (!memberTours) return;
    queryClient.removeQueries({
      queryKey: tripKeys.allTours,
      predicate: ({ queryKey: [, tourId] }) => !memberTours.some(({ id }) => id === tourId),
    });
  }, [memberTours, queryClient]);
}
