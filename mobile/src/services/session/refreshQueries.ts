import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { isTransientError } from '../api/isTransientError';

/** The prefix of every query key. */
export const ALL_QUERIES_KEY: QueryKey = [];

async function refreshQueriesByKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });

  await queryClient.invalidateQueries({ queryKey });
  // React Query lets a first fetch finish instead of restarting it, although its response can predate the change.
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query) && !isTransientError(query.state.error),
  });
}

/** Refetches the queries under `queryKeys` after a change on the server. */
export async function refreshQueries(queryClient: QueryClient, queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => refreshQueriesByKey(queryClient, queryKey)));
}
