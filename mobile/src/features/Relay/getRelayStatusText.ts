import type { TFunction } from 'i18next';

import type { RelayStatus } from './hooks/useRelayStatus';

export function getRelayStatusText(t: TFunction, status: RelayStatus, peerCount: number): string {
  if (status !== 'active') return t(`relay.status.${status}`);
  return peerCount === 0 ? t('relay.noPeers') : t('relay.peerCount', { count: peerCount });
}
