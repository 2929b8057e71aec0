import { getActiveTours } from '@qafila/domain';
import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { deleteInactiveTourEnvelopes, deleteOwnEnvelope } from '../../../services/relay/envelopeStore';
import { deleteSigningKey } from '../../../services/relay/signingKeyStore';
import { useMemberToursQuery } from '../../Trip/hooks/tripQueries';

export function useRelayCleanup(): void {
  const services = useServices();
  const { database, userId, onSignOut } = useSession();
  const { data: tours } = useMemberToursQuery();
  const now = useCurrentTime();

  // Envelopes hold positions, which a phone keeps inside the active window only.
  useEffect(() => {
    if (!tours) return;
    const activeTourIds = getActiveTours(tours, now).map(({ id }) => id);
    deleteInactiveTourEnvelopes(database, activeTourIds);
  }, [database, tours, now]);

  useServerEvent('message:deleted', ({ id }) => deleteOwnEnvelope(database, id));

  useEffect(
    () => onSignOut((reason) => (reason === 'chosen' ? deleteSigningKey(services, userId) : undefined)),
    [onSignOut, services, userId],
  );
}
