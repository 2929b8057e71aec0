import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { useOpenDirectChat } from '../hooks/useOpenDirectChat';

export function ChatButton({ tourId, userId, name }: { tourId: string; userId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat(tourId);

  return (
    <IconButton
      icon="chatbubble"
      variant="tonal"
      label={t('chat.messagePerson', { name })}
      onPress={() => openDirectChat(userId)}
    />
  );
}
