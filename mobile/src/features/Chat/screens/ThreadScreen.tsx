import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CallButton, QueryBoundary, Screen } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { RelayBanner } from '../../Relay/components/RelayBanner';
import { useMemberTourQuery, useTourContentQuery } from '../../Trip/hooks/tripQueries';
import { getConversationSubtitle, getConversationTitle } from '../chatLabels';
import { ThreadBanner } from '../components/thread/ThreadBanner';
import { ThreadBody } from '../components/thread/ThreadBody';
import { ThreadSkeleton } from '../components/thread/ThreadSkeleton';
import { useConversationQuery } from '../hooks/chatQueries';

export function ThreadScreen({ route }: RouteProps<'Thread'>): ReactElement {
  const { tourId, conversationId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = combineQueries(useConversationQuery(tourId, conversationId), useMemberTourQuery(tourId));
  const [conversation, tour] = query.data ?? [];
  const staffPeer = useTourContentQuery(tourId).data?.staff.find(({ userId }) => userId === conversation?.peer?.userId);

  return (
    // The keyboard covers the home indicator, so the composer's bottom inset may slide under it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={StyleSheet.absoluteFill}>
      <Screen
        title={conversation && tour ? getConversationTitle(t, conversation, tour) : t('chat.title')}
        subtitle={conversation && getConversationSubtitle(t, conversation)}
        headerAction={staffPeer?.phone ? <CallButton name={staffPeer.fullName} phone={staffPeer.phone} /> : null}
        banner={<RelayBanner tourId={tourId} fallback={<ThreadBanner />} />}
      >
        <QueryBoundary query={query} skeleton={<ThreadSkeleton />}>
          {([loadedConversation, { membership }]) => (
            <ThreadBody key={conversationId} conversation={loadedConversation} membership={membership} query={query} />
          )}
        </QueryBoundary>
      </Screen>
    </KeyboardAvoidingView>
  );
}
