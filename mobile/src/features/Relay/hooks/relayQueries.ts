import { getSigningPublicKey, MINUTE_MS, type RelayKeys } from '@qafila/domain';
import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { registerDevice } from '../../../services/api/account';
import { fetchRelayKeys } from '../../../services/api/relay';
import type { DeviceServices } from '../../../services/device/DeviceServices';
import { getOrCreateSigningKey } from '../../../services/relay/signingKeyStore';
import type { Session } from '../../../services/session/createSession';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { tripKeys } from '../../Trip/hooks/tripQueries';

/** The server detects a removed member on any member's fetch, and then tells the others to fetch. */
const KEY_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export const relayQueryKeys = {
  signingKey: ['signingKey'],
  tourKeys: (tourId: string) => [...tripKeys.tour(tourId), 'relayKeys'],
};

/** A query, so that concurrent callers share one key generation. It must never be persisted. */
function getSigningKeyQueryOptions(services: DeviceServices, userId: string): UseQueryOptions<string> {
  return {
    queryKey: relayQueryKeys.signingKey,
    queryFn: () => getOrCreateSigningKey(services, userId),
    staleTime: 'static',
    gcTime: Infinity,
  };
}

async function fetchKeysWithOwnDevice(services: DeviceServices, session: Session, tourId: string): Promise<RelayKeys> {
  const { http, queryClient, userId } = session;
  const signingKey = await queryClient.ensureQueryData(getSigningKeyQueryOptions(services, userId));
  const signingPublicKey = getSigningPublicKey(signingKey);

  const keys = await fetchRelayKeys(http, tourId);
  if (keys.ownDevice?.publicKey === signingPublicKey) return keys;
  await registerDevice(http, { platform: services.deviceInfo.platform, signingPublicKey });
  return fetchRelayKeys(http, tourId);
}

export function useSigningKey(): string | undefined {
  return useQuery(getSigningKeyQueryOptions(useServices(), useSession().userId)).data;
}

/** Downloads and refreshes the tour's keys. Returns true once this phone can seal envelopes with them. */
export function useHasRelayKeys(tourId: string | undefined): boolean {
  const services = useServices();
  const session = useSession();
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: relayQueryKeys.tourKeys(tourId ?? ''),
    queryFn: tourId ? () => fetchKeysWithOwnDevice(services, session, tourId) : skipToken,
    select: ({ ownDevice }) => ownDevice !== null,
    staleTime: KEY_REFRESH_INTERVAL_MS,
    refetchInterval: KEY_REFRESH_INTERVAL_MS,
  });
  return data ?? false;
}
