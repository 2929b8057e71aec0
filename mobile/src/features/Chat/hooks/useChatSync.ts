import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { maintainChatSync } from '../../../services/chat/maintainChatSync';
import { useOfflineTours } from '../../Trip/hooks/useOfflineTours';

/** Downloads messages before a screen asks for them. */
export function useChatSync(): void {
  const session = useSession();
  const { isInForeground } = useServices();
  const tourIds = useOfflineTours().map(({ id }) => id);
  // A string, so that the synchronisation restarts only when the set of ids changes.
  const tourIdsJson = JSON.stringify(tourIds.sort());

  useEffect(() => {
    const stopSync = maintainChatSync(session, JSON.parse(tourIdsJson), isInForeground);
    const unsubscribe = session.onSignOut(stopSync);
    return () => {
      unsubscribe();
      stopSync();
    };
  }, [session, tourIdsJson, isInForeground]);
}
