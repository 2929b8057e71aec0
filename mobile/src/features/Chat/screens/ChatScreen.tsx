import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryBoundary, ScreenScrollView, TabScreen } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { useMemberToursQuery } from '../../Trip/hooks/tripQueries';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';
import { ConversationList } from '../components/list/ConversationList';
import { TourChips } from '../components/list/TourChips';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { openTours } = useTabNavigation();
  const toursQuery = useMemberToursQuery();
  const { currentTour } = useTourSelection();
  const isPilgrim = useCurrentUser().role === 'pilgrim';

  if (currentTour) {
    return (
      <TabScreen title={t('chat.title')}>
        <TourChips selectedTourId={currentTour.id} />
        <ConversationList key={currentTour.id} tour={currentTour} />
      </TabScreen>
    );
  }

  return (
    <TabScreen title={t('chat.title')}>
      <QueryBoundary query={toursQuery}>
        {() => (
          <ScreenScrollView onRefresh={toursQuery.refetch}>
            <EmptyState
              icon="chatbubbles"
              title={t('chat.noTour.title')}
              message={isPilgrim ? t('chat.noTour.pilgrim') : t('chat.noTour.staff')}
              action={{ label: isPilgrim ? t('tours.browse') : t('manage.openManage'), onPress: openTours }}
            />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
