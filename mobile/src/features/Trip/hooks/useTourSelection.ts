import { useMemo } from 'react';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppSelector } from '../../../store/hooks';
import { resolveTourSelection, type ResolvedTourSelection } from '../resolveTourSelection';

import { useMemberToursQuery } from './tripQueries';

export function useTourSelection(): ResolvedTourSelection {
  const now = useCurrentTime();
  const { data: tours } = useMemberToursQuery();
  const selection = useAppSelector((state) => state.tourSelection);
  return useMemo(() => resolveTourSelection(tours ?? [], selection, now), [tours, selection, now]);
}
