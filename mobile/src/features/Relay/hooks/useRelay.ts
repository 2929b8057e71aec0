import type { RelayKeys } from '@qafila/domain';
import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { startRelay } from '../../../services/relay/startRelay';

import { relayQueryKeys, useSigningKey } from './relayQueries';
import { useRelayCleanup } from './useRelayCleanup';
import { useRelayKeyUpdates } from './useRelayKeyUpdates';
import { useRelayTour } from './useRelayTour';

export function useRelay(): void {
  const { relayTransport: transport, generateRandomBytes } = useServices();
  const session = useSession();
  const signingKey = useSigningKey();
  const { tourId, stopReason } = useRelayTour();
  useRelayKeyUpdates();
  useRelayCleanup();

  useEffect(() => {
    if (stopReason || !tourId || !signingKey) return;
    // The keys are read on use, so that a refresh does not restart the radio.
    const getKeys = (): RelayKeys | undefined => session.queryClient.getQueryData(relayQueryKeys.tourKeys(tourId));
    const stopRelay = startRelay(session, { tourId, transport, signingKey, getKeys, generateRandomBytes });
    const removeSignOutListener = session.onSignOut(stopRelay);
    return () => {
      removeSignOutListener();
      stopRelay();
    };
  }, [session, transport, generateRandomBytes, tourId, stopReason, signingKey]);
}
