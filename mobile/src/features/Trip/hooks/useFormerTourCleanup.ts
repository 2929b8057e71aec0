import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../../../context/SessionContext';
import { deleteFormerTourData } from '../../../services/session/deleteFormerTourData';

import { tripKeys, useMemberToursQuery } from './tripQueries';

/** Deletes the cached queries and local records of each tour that the user is no longer a member of. */
export function useFormerTourCleanup(): void {
  const session = useSession();
  const queryClient = useQueryClient();
  const { data: memberTours } = useMemberToursQuery();

  useEffect(() => {
    if (!memberTours) return;

    const memberTourIds = memberTours.map(({ id }) => id);
    queryClient.removeQueries({
      queryKey: tripKeys.allTours,
      predicate: ({ queryKey: [, tourId] }) => !memberTourIds.some((id) => id === tourId),
    });
    deleteFormerTourData(session, memberTourIds);
  }, [memberTours, queryClient, session]);
}
