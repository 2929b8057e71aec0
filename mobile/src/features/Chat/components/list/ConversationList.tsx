import { isConversationListed, type MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ListSkeleton, QueryBoundary, ScreenList } from '../../../../components';
import { useSession } from '../../../../context/SessionContext';
import type { LocalConversation } from '../../../../services/local/conversationStore';
import { useConversationsQuery } from '../../hooks/chatQueries';
import { useUnsentMessages } from '../../hooks/useUnsentMessages';
import { convertStoredMessage } from '../../threadRows';

import { ConversationRow, type ConversationListItem } from './ConversationRow';

/** The group comes first, then the most recent chat. */
function getSortRank({ conversation, lastMessage }: ConversationListItem): number {
  if (conversation.kind === 'group') return Number.MAX_SAFE_INTEGER;
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0;
}

export function ConversationList({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const conversationsQuery = useConversationsQuery(tour.id);
  const unsentMessages = useUnsentMessages();
  const { role } = tour.membership;

  function createListItem(conversation: LocalConversation): ConversationListItem {
    const unsentMessage = unsentMessages.filter(({ conversationId }) => conversationId === conversation.id).at(-1);
    const storedMessage = conversation.lastMessage && convertStoredMessage(conversation.lastMessage, userId);
    const isStoredNewer = storedMessage && (!unsentMessage || storedMessage.sentAt >= unsentMessage.sentAt);
    return { conversation, lastMessage: isStoredNewer ? storedMessage : unsentMessage };
  }

  return (
    <QueryBoundary query={conversationsQuery} skeleton={<ListSkeleton rowCount={3} />}>
      {(conversations) => (
        <ScreenList
          data={conversations
            .map(createListItem)
            .filter((item) => isConversationListed(item.conversation, role, item.lastMessage !== undefined))
            .sort((first, second) => getSortRank(second) - getSortRank(first))}
          keyExtractor={({ conversation }) => conversation.id}
          onRefresh={conversationsQuery.refetch}
          header={
            role !== 'pilgrim' && (
              <Button
                variant="tonal"
                icon="create-outline"
                label={t('chat.newChat')}
                onPress={() => navigation.navigate('NewChat', { tourId: tour.id })}
              />
            )
          }
          renderItem={({ item }) => <ConversationRow {...item} tour={tour} />}
          ListFooterComponent={
            <AppText variant="secondary" color="textMuted" align="center" className="px-4 pt-5">
              {t('chat.privacyNote')}
            </AppText>
          }
        />
      )}
    </QueryBoundary>
  );
}
