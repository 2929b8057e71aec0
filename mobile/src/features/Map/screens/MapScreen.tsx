import { getActiveWindow, getTourClock, type MemberTour } from '@qafila/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import type { TabParams } from '../../../navigation/types';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { NoTourState } from '../../Trip/components/NoTourState';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';
import { TourMap } from '../components/TourMap';
import { useMapTour } from '../hooks/useMapTour';

function InactiveMapState({ tour }: { tour: MemberTour | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const now = useCurrentTime();
  const { openTrip } = useTabNavigation();

  if (tour && getTourClock(tour, now).date < tour.startDate) {
    return (
      <NoTourState
        icon="map"
        title={t('map.beforeWindow.title', { date: formatWeekdayDate(getActiveWindow(tour).startDate) })}
        message={t('map.beforeWindow.message', { tour: tour.title })}
        action={{ label: t('trip.openTrip'), onPress: () => openTrip(tour.id) }}
      />
    );
  }

  return (
    <NoTourState
      icon="map"
      title={t('map.noTour.title')}
      message={tour ? t('map.noTour.ended') : t('map.noTour.message')}
    />
  );
}

export function MapScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Map'>): ReactElement {
  const { t } = useTranslation();
  const { currentTour } = useTourSelection();
  const tour = useMapTour();
  const selectUser = useCallback((userId: string | undefined) => navigation.setParams({ userId }), [navigation]);

  if (tour) {
    return <TourMap key={tour.id} tour={tour} selectedUserId={route.params?.userId} onSelect={selectUser} />;
  }

  return (
    <TabScreen title={t('map.title')}>
      <InactiveMapState tour={currentTour} />
    </TabScreen>
  );
}
