import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { createDirectConversation } from '../../../services/api/chat';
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

/** The returned function opens the direct chat with a member of the tour, or shows why it cannot. */
export function useOpenDirectChat(tourId: string): (userId: string) => void {
  const navigation = useNavigation();
  const { mutate } = useDirectConversationMutation(tourId);
  return (userId) => mutate(userId, (conversationId) => navigation.navigate('Thread', { tourId, conversationId }));
}
