import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createTestDatabase } from '../../../test-utils/createTestDatabase';
import { ApiError } from '../../api/ApiError';
import { createPersistOptions, createQueryClient, PERSISTED_QUERY } from '../queryCache';

const ROSTER_QUERY = { ...PERSISTED_QUERY, queryKey: ['roster'], staleTime: 0 };

async function createCacheWithRoster() {
  const database = await createTestDatabase();
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(database, () => true);

  async function fetchAndSave(queryOptions) {
    await queryClient.prefetchQuery(queryOptions);
    await persistQueryClientSave({ ...persistOptions, queryClient });
  }

  await fetchAndSave({ ...ROSTER_QUERY, queryFn: async () => ['Aisha'] });
  return {
    database,
    fetchAndSave,
    failRefetch: (code) => fetchAndSave({ ...ROSTER_QUERY, queryFn: () => Promise.reject(new ApiError({ code })) }),
    async restoreRoster() {
      const restoredClient = createQueryClient();
      await persistQueryClientRestore({ ...persistOptions, queryClient: restoredClient });
      return restoredClient.getQueryData(ROSTER_QUERY.queryKey);
    },
  };
}

it('restores data whose last refetch failed offline', async () => {
  const { failRefetch, restoreRoster } = await createCacheWithRoster();

  await failRefetch('OFFLINE');

  expect(await restoreRoster()).toEqual(['Aisha']);
});

it.each(['FORBIDDEN', 'NOT_FOUND'])('does not restore data whose refetch was refused with %s', async (code) => {
  const { failRefetch, restoreRoster } = await createCacheWithRoster();

  await failRefetch(code);

  expect(await restoreRoster()).toBeUndefined();
});

it('restores the data of the latest fetch', async () => {
  const { fetchAndSave, restoreRoster } = await createCacheWithRoster();

  await fetchAndSave({ ...ROSTER_QUERY, queryFn: async () => ['Aisha', 'Omar'] });

  expect(await restoreRoster()).toEqual(['Aisha', 'Omar']);
});

it('writes nothing after the fetch of a query that is not persisted', async () => {
  const { database, fetchAndSave } = await createCacheWithRoster();
  const executeStatement = jest.spyOn(database, 'executeStatement');

  await fetchAndSave({ queryKey: ['locationAccess'], queryFn: async () => 'granted' });

  expect(executeStatement).not.toHaveBeenCalled();
});
