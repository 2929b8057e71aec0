import { useEffect, useRef } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useCatchUp } from '../../../hooks/useCatchUp';
import { registerDevice } from '../../../services/api/account';

/** Repeats on each catch-up, because the permission and the token can change while the app is in the background. */
export function usePushRegistration(): void {
  const { pushGateway, deviceInfo } = useServices();
  const { http, onSignOut, reportUnexpectedError } = useSession();
  const registeredTokenRef = useRef<string | null>(undefined);

  async function registerPushToken(): Promise<void> {
    const pushToken = await pushGateway.register();
    if (pushToken === registeredTokenRef.current) return;
    await registerDevice(http, { platform: deviceInfo.platform, pushToken });
    registeredTokenRef.current = pushToken;
  }

  useCatchUp(() => void registerPushToken().catch(reportUnexpectedError));

  useEffect(() => onSignOut(pushGateway.unregister), [onSignOut, pushGateway]);
}
