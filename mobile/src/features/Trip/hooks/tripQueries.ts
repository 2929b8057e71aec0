import type { MemberTour, TourContent } from '@qafila/domain';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { QueryState } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { fetchTourContent } from '../../../services/api/content';
import type { HttpClient } from '../../../services/api/httpClient';
import { fetchMemberTours, type MemberTourList } from '../../../services/api/tours';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { combineQueries } from '../../../utils/combineQueries';
import { selectRecord } from '../../../utils/selectRecord';
import { tourKeys } from '../../Tours/hooks/tourQueries';

export const tripKeys = {
  memberTours: ['memberTours'],
  allTours: ['memberTour'],
  /** The prefix of every members-only query. Those queries are removed when the membership ends. */
  tour: (tourId: string) => ['memberTour', tourId],
  content: (tourId: string) => ['memberTour', tourId, 'content'],
};

export function getTourDependentKeys(tourId: string): QueryKey[] {
  return [tripKeys.memberTours, tripKeys.tour(tourId), tourKeys.detail(tourId)];
}

export function getTourContentQueryOptions(http: HttpClient, tourId: string): UseQueryOptions<TourContent> {
  return {
    ...PERSISTED_QUERY,
    queryKey: tripKeys.content(tourId),
    queryFn: ({ client, queryKey }) => fetchTourContent(http, tourId, client.getQueryData<TourContent>(queryKey)),
  };
}

export function useMemberToursQuery(): UseQueryResult<MemberTour[]> {
  const { http } = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: tripKeys.memberTours,
    queryFn: ({ client, queryKey }) => fetchMemberTours(http, client.getQueryData<MemberTourList>(queryKey)),
    select: ({ tours }) => tours,
  });
}

export function useMemberTourQuery(tourId: string): QueryState<MemberTour> {
  return selectRecord(useMemberToursQuery(), ({ id }) => id === tourId);
}

export function useTourContentQuery(tourId: string): UseQueryResult<TourContent> {
  return useQuery(getTourContentQueryOptions(useSession().http, tourId));
}

/** A member's tour with its content. */
export interface Trip {
  tour: MemberTour;
  content: TourContent;
}

export function useTripQuery(tourId: string): QueryState<Trip> {
  const { data, error, refetch } = combineQueries(useMemberTourQuery(tourId), useTourContentQuery(tourId));
  return { data: data && { tour: data[0], content: data[1] }, error, refetch };
}
