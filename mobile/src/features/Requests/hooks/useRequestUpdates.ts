import { useQueryClient } from '@tanstack/react-query';

import { getRequestDependentKeys } from './requestQueries';
import { useServerEvent } from '../../../hooks/useServerEvent';

export function useRequestUpdates(): void {
  const queryClient = useQueryClient();
  useServerEvent('request:updated', ({ tourId }) => {
    for (const queryKey of getRequestDependentKeys(tourId)) void queryClient.invalidateQueries({ queryKey });
  });
}
