import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { createDirectConversation, deleteMessage } from '../../../services/api/chat';
import { readConversations, storeConversations } from '../../../services/local/conversationStore';

/** Takes a member's user id and returns the id of the direct chat. Only a chat that does not exist yet needs internet. */
export function useDirectConversationMutation(tourId: string): AppMutation<string, string> {
  const { database, http } = useSession();
  return useAppMutation({
    async mutationFn(userId: string) {
      const storedConversation = readConversations(database, tourId).find(({ peer }) => peer?.userId === userId);
      if (storedConversation) return storedConversation.id;
      const conversation = await createDirectConversation(http, tourId, userId);
      storeConversations(database, [conversation]);
      return conversation.id;
    },
  });
}

/** Takes the message's id. */
export function useDeleteMessageMutation(): AppMutation<string> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (messageId) => deleteMessage(http, messageId),
    getSuccessMessage: () => t('common.deleted'),
  });
}
