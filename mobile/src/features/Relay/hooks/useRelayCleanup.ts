import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { deleteInactiveTourEnvelopes, deleteOwnEnvelope } from '../../../services/relay/envelopeStore';
import { deleteSigningKey } from '../../../services/relay/signingKeyStore';
import { useActiveTourIds } from '../../Trip/hooks/useActiveTourIds';

export function useRelayCleanup(): void {
  const services = useServices();
  const { database, userId, onSignOut } = useSession();
  const activeTourIds = useActiveTourIds();

  // Envelopes hold positions, which a phone keeps inside the active window only.
  useEffect(() => {
    if (activeTourIds) deleteInactiveTourEnvelopes(database, activeTourIds);
  }, [activeTourIds, database]);

  useServerEvent('message:deleted', ({ id }) => deleteOwnEnvelope(database, id));

  useEffect(
    () => onSignOut((reason) => (reason === 'chosen' ? deleteSigningKey(services, userId) : undefined)),
    [onSignOut, services, userId],
  );
}
