import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { useDirectConversationMutation } from '../hooks/chatMutations';

export function ChatButton({ tourId, userId, name }: { tourId: string; userId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversationMutation = useDirectConversationMutation(tourId);

  function openThread(): void {
    conversationMutation.mutate(userId, (conversationId) => navigation.navigate('Thread', { tourId, conversationId }));
  }

  return (
    <IconButton icon="chatbubble" variant="tonal" label={t('chat.messagePerson', { name })} onPress={openThread} />
  );
}
