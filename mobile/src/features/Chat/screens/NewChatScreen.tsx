import { matchesSearchText } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, EmptyState, ListRow, QueryBoundary, Screen, ScreenList, SearchField } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { useDirectConversationMutation } from '../hooks/chatMutations';
import { useChatContactsQuery } from '../hooks/chatQueries';

export function NewChatScreen({ route, navigation }: RouteProps<'NewChat'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const tour = useMemberTourQuery(tourId).data;
  const contactsQuery = useChatContactsQuery(tourId);
  const conversationMutation = useDirectConversationMutation(tourId);
  const [searchText, setSearchText] = useState('');

  function openThread(userId: string): void {
    conversationMutation.mutate(userId, (conversationId) => {
      if (navigation.isFocused()) navigation.replace('Thread', { tourId, conversationId });
    });
  }

  return (
    <Screen title={t('chat.newChat')} subtitle={tour?.title}>
      <QueryBoundary query={contactsQuery}>
        {(contacts) => (
          <ScreenList
            data={contacts.filter(({ fullName }) => matchesSearchText(fullName, searchText))}
            keyExtractor={({ userId }) => userId}
            onRefresh={contactsQuery.refetch}
            header={contacts.length > 0 && <SearchField value={searchText} onChange={setSearchText} />}
            emptyState={
              contacts.length > 0 ? (
                <EmptyState icon="search" title={t('chat.contacts.noMatch')} message={t('chat.contacts.noMatchHint')} />
              ) : (
                <EmptyState icon="people" title={t('chat.contacts.empty')} message={t('chat.contacts.emptyHint')} />
              )
            }
            renderItem={({ item: { userId, fullName, role } }) => (
              <Card isPadded={false}>
                <ListRow
                  leading={<Avatar name={fullName} tone={role === 'pilgrim' ? 'neutral' : 'primary'} />}
                  title={fullName}
                  subtitle={role && t(`common.role.${role}`)}
                  onPress={() => openThread(userId)}
                />
              </Card>
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
