import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../../../hooks/useServerEvent';
import { refreshQueries } from '../../../services/session/refreshQueries';

import { getTourDependentKeys } from './tripQueries';

/** Covers announcements too: the server sends `tour:updated` with every content change. */
export function useTourUpdates(): void {
  const queryClient = useQueryClient();
  useServerEvent('tour:updated', ({ tourId }) => void refreshQueries(queryClient, getTourDependentKeys(tourId)));
}
