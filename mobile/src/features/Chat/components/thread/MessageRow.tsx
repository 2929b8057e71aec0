import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge } from '../../../../components';
import { InternetOnlyNote } from '../../../Relay/components/InternetOnlyNote';
import { useDayLabel } from '../../hooks/useDayLabel';
import type { ThreadRow } from '../../threadRows';

import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps extends ThreadRow {
  isGroup: boolean;
  onSelect: (messageId: string) => void;
}

function DaySeparator({ sentAt }: { sentAt: string }): ReactElement {
  return (
    <View className="items-center py-2">
      <Badge tone="neutral" label={useDayLabel(sentAt).dayLabel} />
    </View>
  );
}

function UnreadSeparator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pb-2.5 pt-0.5">
      <View className="h-px flex-1 bg-primary/30" />
      <AppText variant="label" weight="semibold" color="primary">
        {t('chat.newMessages')}
      </AppText>
      <View className="h-px flex-1 bg-primary/30" />
    </View>
  );
}

export const MessageRow = memo(function MessageRow({ isGroup, onSelect, ...row }: MessageRowProps): ReactElement {
  return (
    <View className="pb-2">
      {row.startsDay && <DaySeparator sentAt={row.sentAt} />}
      {row.isFirstUnread && <UnreadSeparator />}
      <MessageBubble
        message={row}
        showsSender={isGroup && row.status === 'received'}
        onLongPress={() => onSelect(row.id)}
      />
      {row.status === 'queued' && <InternetOnlyNote text={row.text} hasImage={row.hasImage} />}
      {row.errorCode && <FailedMessageActions messageId={row.id} errorCode={row.errorCode} />}
    </View>
  );
});
