import type { MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, Card, Cover, getTourCover } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { LocalConversation } from '../../../../services/local/conversationStore';
import { getConversationSubtitle, getConversationTitle } from '../../chatLabels';
import { useDayLabel } from '../../hooks/useDayLabel';
import type { ThreadMessage } from '../../threadRows';

import { MessagePreview } from './MessagePreview';

/** A new phone downloads 100 messages of a conversation, so a higher count could be too low. */
const MAX_EXACT_UNREAD_COUNT = 99;

export interface ConversationListItem {
  conversation: LocalConversation;
  lastMessage: ThreadMessage | undefined;
}

function LastMessageTime({ sentAt, isUnread }: { sentAt: string; isUnread: boolean }): ReactElement {
  const { formatWithPattern } = useFormatters();
  const { dayLabel, isToday } = useDayLabel(sentAt);
  return (
    <AppText variant="label" color={isUnread ? 'primary' : 'textMuted'} weight={isUnread ? 'semibold' : 'regular'}>
      {isToday ? formatWithPattern(sentAt, 'HH:mm') : dayLabel}
    </AppText>
  );
}

function UnreadBadge({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-w-6 rounded-full bg-primary px-1.5 py-[3px]">
      <AppText
        aria-label={t('chat.unreadCount', { count })}
        variant="label"
        weight="bold"
        color="onPrimary"
        align="center"
      >
        {count > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function ConversationRow({
  conversation,
  lastMessage,
  tour,
}: ConversationListItem & { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getConversationTitle(t, conversation, tour);
  const isGroup = conversation.kind === 'group';
  const isUnread = conversation.unreadCount > 0;

  return (
    <Card
      className="flex-row items-center"
      onPress={() => navigation.navigate('Thread', { tourId: tour.id, conversationId: conversation.id })}
    >
      {isGroup ? <Cover name={getTourCover(tour.id)} className="size-12 rounded-full" /> : <Avatar name={title} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="item" numberOfLines={2}>
          {title}
        </AppText>
        <View className="flex-row items-center gap-2">
          <AppText variant="label" weight="semibold" color="primary" className="flex-1">
            {getConversationSubtitle(t, conversation)}
          </AppText>
          {lastMessage && <LastMessageTime sentAt={lastMessage.sentAt} isUnread={isUnread} />}
        </View>
        <View className="flex-row items-center gap-2">
          <MessagePreview message={lastMessage} showsSender={isGroup} isUnread={isUnread} />
          {isUnread && <UnreadBadge count={conversation.unreadCount} />}
        </View>
      </View>
    </Card>
  );
}
