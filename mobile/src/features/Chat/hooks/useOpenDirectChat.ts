import { useNavigation } from '@react-navigation/native';

import { useDirectConversationMutation } from './chatMutations';

/** Returns a function that opens the thread with a member of the tour. */
export function useOpenDirectChat(tourId: string): (userId: string) => void {
  const navigation = useNavigation();
  const conversationMutation = useDirectConversationMutation(tourId);

  return (userId) =>
    conversationMutation.mutate(userId, (conversationId) => navigation.navigate('Thread', { tourId, conversationId }));
}
