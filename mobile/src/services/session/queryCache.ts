import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { hasErrorCode } from '../api/ApiError';
import type { SqliteConnection } from '../device/sqlite/Sqlite';
import { deleteStoredValue, readStoredValue, writeStoredValue } from '../local/keyValueStore';

/**
 * Spread into a query's options to keep its data across restarts. This is an allowlist: never use it for a
 * query that holds document numbers or images.
 */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

export function createQueryClient(): QueryClient {
  return new QueryClient({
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

/**
 * Stores the cache in the account's SQLite file, because AsyncStorage cannot read a value over 2 MB on Android.
 * `isWritable` stops a throttled write from restoring the cache after a sign-out.
 */
export function createPersistOptions(database: SqliteConnection, isWritable: () => boolean): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      throttleTime: 250,
      storage: {
        getItem: (key) => readStoredValue(database, key),
        setItem: (key, value) => isWritable() && writeStoredValue(database, key, value),
        removeItem: (key) => deleteStoredValue(database, key),
      },
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps successful queries only, so one failed refetch would drop the offline copy.
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
