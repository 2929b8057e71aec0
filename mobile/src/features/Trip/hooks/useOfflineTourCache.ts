import { useQueries } from '@tanstack/react-query';

import { useSession } from '../../../context/SessionContext';

import { getTourContentQueryOptions } from './tripQueries';
import { useOfflineTours } from './useOfflineTours';

/** Downloads tour content before a screen asks for it. */
export function useOfflineTourCache(): void {
  const { http } = useSession();
  useQueries({ queries: useOfflineTours().map(({ id }) => getTourContentQueryOptions(http, id)) });
}
