import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useObservable } from '../../../hooks/useObservable';
import { getRelayStatusText } from '../getRelayStatusText';
import { useRelayStatus, type RelayStatus } from '../hooks/useRelayStatus';

/** The user can resolve these without the internet. */
const ACTIONABLE_STATUSES: RelayStatus[] = ['poweredOff', 'permissionDenied', 'locationOff'];

interface RelayBannerProps {
  tourId: string;
  /** Shown while the phone is online or the relay cannot help. */
  fallback: ReactElement | null;
}

export function RelayBanner({ tourId, fallback }: RelayBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const connectionStatus = useObservable(useSession().realtime.status);
  const relay = useRelayStatus();
  const isDisconnected = connectionStatus === 'offline' || connectionStatus === 'unreachable';
  const hasRelayNotice = relay.peerCount > 0 || ACTIONABLE_STATUSES.includes(relay.status);
  if (!isDisconnected || relay.tourId !== tourId || !hasRelayNotice) return fallback;

  const message = t(`relay.banner.${connectionStatus}`, {
    status: getRelayStatusText(t, relay.status, relay.peerCount),
  });
  return (
    <View className="mx-5 mb-2">
      <Banner tone="warning" icon="bluetooth" message={message} />
    </View>
  );
}
