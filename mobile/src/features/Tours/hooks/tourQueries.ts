import type { TourDetail, TourFilter, TourFilterOptions, TourSummary } from '@qafila/domain';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../../../context/SessionContext';
import { fetchTourDetail, fetchTourFilterOptions, fetchTourPage } from '../../../services/api/tours';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';

export type TourListFilter = Omit<TourFilter, 'cursor'>;

export const EMPTY_TOUR_FILTER: TourListFilter = { month: null, departureCity: null };

export const tourKeys = {
  all: ['tours'],
  list: (filter: TourListFilter) => ['tours', 'list', filter],
  filterOptions: ['tours', 'filterOptions'],
  detail: (tourId: string) => ['tours', 'detail', tourId],
};

export function isFilterActive(filter: TourListFilter): boolean {
  return filter.month !== null || filter.departureCity !== null;
}

export function useTourListQuery(filter: TourListFilter): UseInfiniteQueryResult<TourSummary[]> {
  const { http } = useSession();
  return useInfiniteQuery({
    ...(!isFilterActive(filter) && PERSISTED_QUERY),
    queryKey: tourKeys.list(filter),
    queryFn: ({ pageParam }) => fetchTourPage(http, { ...filter, cursor: pageParam || null }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Returns a function that refetches the list together with its filter options. */
export function useTourListRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: tourKeys.all });
}

export function useTourFilterOptionsQuery(): UseQueryResult<TourFilterOptions> {
  const { http } = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: tourKeys.filterOptions,
    queryFn: () => fetchTourFilterOptions(http),
  });
}

export function useTourDetailQuery(tourId: string): UseQueryResult<TourDetail> {
  const { http } = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: tourKeys.detail(tourId),
    queryFn: () => fetchTourDetail(http, tourId),
    // Non-members get no live updates, and the seat count decides whether they can apply.
    staleTime: 0,
  });
}
