import { useEffect } from 'react';

import { useSession } from '../../../context/SessionContext';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { markConversationRead, type LocalConversation } from '../../../services/local/conversationStore';

/** Marks the conversation as read while its newest message is on the screen. */
export function useReadMarker(conversation: LocalConversation, isAtEnd: boolean): void {
  const { database } = useSession();
  const isVisible = useIsScreenVisible() && isAtEnd;

  useEffect(() => {
    if (isVisible && conversation.unreadCount > 0) markConversationRead(database, conversation.id);
  }, [database, conversation, isVisible]);
}
