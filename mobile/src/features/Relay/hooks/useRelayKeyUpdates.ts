import type { RelayKeys } from '@qafila/domain';
import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../../../hooks/useServerEvent';
import { refreshQueries } from '../../../services/session/refreshQueries';

import { relayQueryKeys } from './relayQueries';

export function useRelayKeyUpdates(): void {
  const queryClient = useQueryClient();

  function refetchKeys({ tourId }: { tourId: string }): void {
    void refreshQueries(queryClient, [relayQueryKeys.tourKeys(tourId)]);
  }

  useServerEvent('relay:rotated', refetchKeys);

  useServerEvent('request:updated', (request) => {
    if (request.status === 'approved' || request.status === 'cancelled') refetchKeys(request);
  });

  useServerEvent('relay:device', ({ tourId, device }) => {
    const queryKey = relayQueryKeys.tourKeys(tourId);
    if (queryClient.isFetching({ queryKey }) > 0) return refetchKeys({ tourId });
    queryClient.setQueryData<RelayKeys>(
      queryKey,
      (keys) => keys && { ...keys, devices: [...keys.devices.filter(({ id }) => id !== device.id), device] },
    );
  });
}
