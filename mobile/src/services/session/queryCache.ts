import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { Persister, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { hasErrorCode, isAccessError } from '../api/ApiError';
import type { SqliteConnection } from '../device/sqlite/Sqlite';
import { deleteStoredValue, readStoredValue, writeStoredValue } from '../local/keyValueStore';

/**
 * Spread into a query's options to keep its data across restarts. This is an allowlist: never use it for a
 * query that holds document numbers or images.
 */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // Data that the server has withdrawn must not return after a restart or an offline refetch.
      onError(error, query) {
        if (isAccessError(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // The HTTP client rejects at once while offline, and the session refetches when it reconnects.
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        staleTime: 30_000,
        retry: (failureCount, error) =>
          failureCount < 1 && hasErrorCode(error, 'SERVER_UNREACHABLE', 'SERVICE_UNAVAILABLE'),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/** React Query saves after an event of any query, such as the map's polling, and each save serialises the whole cache. */
function skipUnchangedSaves(persister: Persister): Persister {
  let savedVersion: string | undefined;
  return {
    ...persister,
    async persistClient(client) {
      const version = client.clientState.queries
        .map(({ queryHash, state }) => queryHash + state.dataUpdateCount)
        .join();
      if (version === savedVersion) return;
      savedVersion = version;
      await persister.persistClient(client);
    },
  };
}

/**
 * Stores the cache in the account's SQLite file, because AsyncStorage cannot read a value over 2 MB on Android.
 * `isWritable` stops a throttled write from restoring the cache after a sign-out.
 */
export function createPersistOptions(database: SqliteConnection, isWritable: () => boolean): PersistOptions {
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    throttleTime: 250,
    storage: {
      getItem: (key) => readStoredValue(database, key),
      setItem: (key, value) => isWritable() && writeStoredValue(database, key, value),
      removeItem: (key) => deleteStoredValue(database, key),
    },
  });

  return {
    persister: skipUnchangedSaves(persister),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps successful queries only, so one failed refetch would drop the offline copy.
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
