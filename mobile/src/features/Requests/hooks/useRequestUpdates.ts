import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../../../hooks/useServerEvent';

import { getRequestDependentKeys } from './requestQueries';

export function useRequestUpdates(): void {
  const queryClient = useQueryClient();
  useServerEvent('request:updated', ({ tourId }) => {
    for (const queryKey of getRequestDependentKeys(tourId)) void queryClient.invalidateQueries({ queryKey });
  });
}
