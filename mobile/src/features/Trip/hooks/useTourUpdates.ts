import { useQueryClient } from '@tanstack/react-query';

import { getTourDependentKeys } from './tripQueries';
import { useServerEvent } from '../../../hooks/useServerEvent';

/** Covers announcements too: the server sends `tour:updated` with every content change. */
export function useTourUpdates(): void {
  const queryClient = useQueryClient();
  useServerEvent('tour:updated', ({ tourId }) => {
    for (const queryKey of getTourDependentKeys(tourId)) void queryClient.invalidateQueries({ queryKey });
  });
}
