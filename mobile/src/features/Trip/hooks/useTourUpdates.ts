import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../../../hooks/useServerEvent';

import { getTourDependentKeys } from './tripQueries';

/** Covers announcements too: the server sends `tour:updated` with every content change. */
export function useTourUpdates(): void {
  const queryClient = useQueryClient();
  useServerEvent('tour:updated', ({ tourId }) => {
    for (const queryKey of getTourDependentKeys(tourId)) void queryClient.invalidateQueries({ queryKey });
  });
}
