import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useObservable } from '../../../hooks/useObservable';
import { markConversationRead, type LocalConversation } from '../../../services/local/conversationStore';

/** Marks the conversation as read while its newest message is on the screen. */
export function useReadMarker(conversation: LocalConversation, isAtEnd: boolean): void {
  const { database } = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useObservable(useServices().isInForeground);
  const isVisible = isAtEnd && isFocused && isInForeground;

  useEffect(() => {
    if (isVisible && conversation.unreadCount > 0) markConversationRead(database, conversation.id);
  }, [database, conversation, isVisible]);
}
