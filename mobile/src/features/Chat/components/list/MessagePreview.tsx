import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon } from '../../../../components';
import { getFirstName } from '../../../../utils/names';
import type { ThreadMessage } from '../../threadRows';
import { STATUS_ICONS } from '../statusIcons';

interface MessagePreviewProps {
  message: ThreadMessage | undefined;
  showsSender: boolean;
  isUnread: boolean;
}

export function MessagePreview({ message, showsSender, isUnread }: MessagePreviewProps): ReactElement {
  const { t } = useTranslation();

  function getPreviewText(): string {
    if (!message) return t('chat.empty.title');
    if (message.isDeleted) return t('chat.deletedMessage');
    const text = message.text.replace(/\s+/g, ' ') || t('chat.photo.title');
    const { status, senderName } = message;
    return showsSender && status === 'received' && senderName ? `${getFirstName(senderName)}: ${text}` : text;
  }

  return (
    <View className="flex-1 flex-row items-center gap-1">
      {message && message.status !== 'received' && (
        <Icon
          name={STATUS_ICONS[message.status]}
          size={16}
          color={message.status === 'failed' ? 'error' : 'textMuted'}
        />
      )}
      {message?.hasImage && <Icon name="image-outline" size={16} color="textMuted" />}
      <AppText color={isUnread ? 'text' : 'textMuted'} direction="auto" numberOfLines={1} className="shrink">
        {getPreviewText()}
      </AppText>
    </View>
  );
}
