import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { NoTourState } from '../../Trip/components/NoTourState';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';
import { TourConversations } from '../components/list/TourConversations';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { currentTour } = useTourSelection();
  const isPilgrim = useCurrentUser().role === 'pilgrim';

  if (currentTour) {
    return (
      <TabScreen title={t('chat.title')}>
        <TourConversations key={currentTour.id} initialTour={currentTour} />
      </TabScreen>
    );
  }

  return (
    <TabScreen title={t('chat.title')}>
      <NoTourState
        icon="chatbubbles"
        title={t('chat.noTour.title')}
        message={isPilgrim ? t('chat.noTour.pilgrim') : t('chat.noTour.staff')}
      />
    </TabScreen>
  );
}
