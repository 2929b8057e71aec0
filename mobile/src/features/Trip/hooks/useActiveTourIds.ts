import { getActiveTours } from '@qafila/domain';
import { useMemo } from 'react';

import { useCurrentTime } from '../../../hooks/useCurrentTime';

import { useMemberToursQuery } from './tripQueries';

/** Returns undefined until the tours are loaded, and then a new array every minute. */
export function useActiveTourIds(): string[] | undefined {
  const now = useCurrentTime();
  const { data: tours } = useMemberToursQuery();
  return useMemo(() => tours && getActiveTours(tours, now).map(({ id }) => id), [tours, now]);
}
