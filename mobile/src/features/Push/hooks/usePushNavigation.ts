import { parsePushRoute, type PushScreen, type PushTarget } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useTabNavigation } from '../../../navigation/useTabNavigation';

export function usePushNavigation(): void {
  const { pushGateway } = useServices();
  const navigation = useNavigation();
  const { openTrip, openChat, openMap } = useTabNavigation();

  const screenOpeners: Record<PushScreen, (target: PushTarget) => void> = {
    today: ({ tourId }) => openTrip(tourId),
    map: ({ tourId, recordId }) => openMap(tourId, recordId),
    help: ({ tourId }) => navigation.navigate('Help', { tourId }),
    requests: () => navigation.navigate('MyRequests'),
    chat: ({ tourId, recordId }) => openChat(tourId, recordId),
    documents: ({ tourId }) => navigation.navigate('Documents', { tourId }),
  };

  const openRoute = useEffectEvent((route: string) => {
    const target = parsePushRoute(route);
    if (target) screenOpeners[target.screen](target);
  });

  useEffect(() => pushGateway.onOpen((route) => openRoute(route)), [pushGateway]);
}
