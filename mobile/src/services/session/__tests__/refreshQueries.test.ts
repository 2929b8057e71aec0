import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '../queryCache';
import { refreshQueries } from '../refreshQueries';

const QUERY_KEY = ['meetingPoint'];

function startFirstFetch() {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('Gate 1').mockResolvedValue('Gate 79');
  const observer = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn });
  const firstResponse = new Promise((resolve) => observer.subscribe(({ data }) => data && resolve(data)));
  return { queryClient, queryFn, firstResponse };
}

it('replaces a first response that was already on its way', async () => {
  const { queryClient } = startFirstFetch();

  await refreshQueries(queryClient, [QUERY_KEY]);

  expect(queryClient.getQueryData(QUERY_KEY)).toBe('Gate 79');
});

it('refetches a loaded query once', async () => {
  const { queryClient, queryFn, firstResponse } = startFirstFetch();
  await firstResponse;
  queryFn.mockClear();

  await refreshQueries(queryClient, [QUERY_KEY]);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
