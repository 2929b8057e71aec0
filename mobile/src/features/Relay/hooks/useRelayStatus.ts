import { useServices } from '../../../context/ServicesContext';
import { useObservable } from '../../../hooks/useObservable';
import type { RelayTransportStatus } from '../../../services/device/relay/RelayTransport';

import { useRelayTour, type RelayStopReason } from './useRelayTour';

export type RelayStatus = RelayStopReason | RelayTransportStatus;

export function useRelayStatus(): { tourId: string | undefined; status: RelayStatus; peerCount: number } {
  const { relayTransport } = useServices();
  const { tourId, stopReason } = useRelayTour();
  const transportStatus = useObservable(relayTransport.status);
  const peerCount = useObservable(relayTransport.peerIds).length;
  return { tourId, status: stopReason ?? transportStatus, peerCount };
}
