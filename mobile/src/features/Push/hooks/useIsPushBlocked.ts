import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';

/** True when the system has this app's notifications off. Like every query, it refetches on return to the foreground. */
export function useIsPushBlocked(): boolean {
  const { pushGateway } = useServices();
  const permissionQuery = useQuery({ queryKey: ['pushPermission'], queryFn: pushGateway.hasPermission, staleTime: 0 });
  return permissionQuery.data === false;
}
