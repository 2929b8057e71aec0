import { useQueryClient } from '@tanstack/react-query';

import { ALL_QUERIES_KEY, refreshQueries } from '../services/session/refreshQueries';

import { useCatchUp } from './useCatchUp';

export function useQueryCatchUp(): void {
  const queryClient = useQueryClient();
  useCatchUp(() => void refreshQueries(queryClient, [ALL_QUERIES_KEY]));
}
