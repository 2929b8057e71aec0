import type { RelayKeys } from '@qafila/domain';
import { useQueryClient } from '@tanstack/react-query';

import { useServerEvent } from '../../../hooks/useServerEvent';

import { relayQueryKeys } from './relayQueries';

export function useRelayKeyUpdates(): void {
  const queryClient = useQueryClient();

  /** Cancels first, because a response that is already on its way may predate the event. */
  async function refetchKeys({ tourId }: { tourId: string }): Promise<void> {
    const queryKey = relayQueryKeys.tourKeys(tourId);
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  useServerEvent('relay:rotated', refetchKeys);

  useServerEvent('request:updated', (request) => {
    if (request.status === 'approved' || request.status === 'cancelled') void refetchKeys(request);
  });

  useServerEvent('relay:device', ({ tourId, device }) => {
    const queryKey = relayQueryKeys.tourKeys(tourId);
    if (queryClient.isFetching({ queryKey }) > 0) return void refetchKeys({ tourId });
    queryClient.setQueryData<RelayKeys>(
      queryKey,
      (keys) => keys && { ...keys, devices: [...keys.devices.filter(({ id }) => id !== device.id), device] },
    );
  });
}
