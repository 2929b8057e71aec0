import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../../../hooks/useServerEvent';
import { refreshQueries } from '../../../services/session/refreshQueries';

import { getRequestDependentKeys } from './requestQueries';

export function useRequestUpdates(): void {
  const queryClient = useQueryClient();
  useServerEvent('request:updated', ({ tourId }) => void refreshQueries(queryClient, getRequestDependentKeys(tourId)));
}
