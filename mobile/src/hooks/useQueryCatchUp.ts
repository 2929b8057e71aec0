import { useQueryClient } from '@tanstack/react-query';

import { useCatchUp } from './useCatchUp';

export function useQueryCatchUp(): void {
  const queryClient = useQueryClient();
  useCatchUp(() => void queryClient.invalidateQueries());
}
