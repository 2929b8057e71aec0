import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { maintainChatSync } from '../../../services/chat/maintainChatSync';
import { deleteUnreferencedImages } from '../../../services/chat/syncConversation';
import { deleteConversationsExcept } from '../../../services/local/conversationStore';
import { useMemberToursQuery } from '../../Trip/hooks/tripQueries';
import { useOfflineTours } from '../../Trip/hooks/useOfflineTours';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';

/** Downloads messages before a screen asks for them, and deletes those of tours that the user has left. */
export function useChatSync(): void {
  const session = useSession();
  const { isInForeground } = useServices();
  const { data: memberTours } = useMemberToursQuery();
  const { currentTour } = useTourSelection();
  const tourIds = [currentTour, ...useOfflineTours()].flatMap((tour) => tour?.id ?? []);
  // A string, so that the synchronisation restarts only when the set of ids changes.
  const tourIdsJson = JSON.stringify([...new Set(tourIds)].sort());

  useEffect(() => {
    const stopSync = maintainChatSync(session, JSON.parse(tourIdsJson), isInForeground);
    const unsubscribe = session.onSignOut(stopSync);
    return () => {
      unsubscribe();
      stopSync();
    };
  }, [session, tourIdsJson, isInForeground]);

  useEffect(() => {
    if (!memberTours) return;
    const memberTourIds = memberTours.map(({ id }) => id);
    deleteConversationsExcept(session.database, memberTourIds);
    deleteUnreferencedImages(session);
  }, [session, memberTours]);
}
