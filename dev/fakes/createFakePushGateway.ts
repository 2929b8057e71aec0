import type { PushGateway } from '@qafila/mobile/src/services/device/push/PushGateway';
import type { Observable } from '@qafila/mobile/src/utils/createObservable';
import axios from 'axios';

import type { DeliveredPush } from './DeliveredPush';

export interface FakePushGateway extends PushGateway {
  /** Returns what the dev server's fake sender has sent to this phone, oldest first. */
  fetchDeliveredPushes: () => Promise<DeliveredPush[]>;
  /** While the app is not running, the tap is reported on its next start. */
  tapPush: (push: DeliveredPush) => void;
}

export function createFakePushGateway(
  serverUrl: string,
  deviceId: string,
  isPermitted: Observable<boolean>,
): FakePushGateway {
  const token = `push-token-${deviceId}`;
  let openListener: ((route: string) => void) | null = null;
  let launchRoute: string | null = null;

  return {
    register: async () => (isPermitted.getValue() ? token : null),
    async unregister() {
      launchRoute = null;
    },
    hasPermission: async () => isPermitted.getValue(),
    onOpen(listener) {
      openListener = listener;
      if (launchRoute) listener(launchRoute);
      launchRoute = null;
      return () => (openListener = null);
    },
    fetchDeliveredPushes: async () => (await axios.get<DeliveredPush[]>(`${serverUrl}/dev/pushes/${token}`)).data,
    tapPush({ route }) {
      if (openListener) openListener(route);
      else launchRoute = route;
    },
  };
}
