import { MINUTE_MS } from '@qafila/domain';
import { useEffect } from 'react';

import { ApiError } from '../../../services/api/ApiError';
import type { DeviceServices } from '../../../services/device/DeviceServices';
import { flushPendingRevocations } from '../../../services/session/loginRevocation';

/** Completes the sign-outs that did not reach the server, whether or not anyone is signed in now. */
export function usePendingRevocations(services: DeviceServices): void {
  useEffect(() => {
    function startFlush(): void {
      flushPendingRevocations(services).catch((error: unknown) => {
        if (!(error instanceof ApiError)) services.crashReporter.reportError(error);
      });
    }

    startFlush();
    const unsubscribe = services.isOnline.subscribe(startFlush);
    // A weak connection can recover without a network event.
    const retryTimer = setInterval(startFlush, MINUTE_MS);
    return () => {
      unsubscribe();
      clearInterval(retryTimer);
    };
  }, [services]);
}
