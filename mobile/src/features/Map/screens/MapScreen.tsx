import { getActiveWindow, getTourClock, type MemberTour } from '@qafila/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryBoundary, ScreenScrollView, TabScreen } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import type { TabParams } from '../../../navigation/types';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { useMemberToursQuery } from '../../Trip/hooks/tripQueries';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';
import { TourMap } from '../components/TourMap';
import { useMapTour } from '../hooks/useMapTour';

function InactiveMapState({ tour }: { tour: MemberTour | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const now = useCurrentTime();
  const { openTours, openTrip } = useTabNavigation();
  const isPilgrim = useCurrentUser().role === 'pilgrim';

  if (tour && getTourClock(tour, now).date < tour.startDate) {
    return (
      <EmptyState
        icon="map"
        title={t('map.beforeWindow.title', { date: formatWeekdayDate(getActiveWindow(tour).startDate) })}
        message={t('map.beforeWindow.message', { tour: tour.title })}
        action={{ label: t('trip.openTrip'), onPress: () => openTrip(tour.id) }}
      />
    );
  }

  return (
    <EmptyState
      icon="map"
      title={t('map.noTour.title')}
      message={tour ? t('map.noTour.ended') : t('map.noTour.message')}
      action={{ label: isPilgrim ? t('tours.browse') : t('manage.openManage'), onPress: openTours }}
    />
  );
}

export function MapScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Map'>): ReactElement {
  const { t } = useTranslation();
  const toursQuery = useMemberToursQuery();
  const { currentTour } = useTourSelection();
  const tour = useMapTour();

  if (tour) {
    return (
      <TourMap
        key={tour.id}
        tour={tour}
        selectedUserId={route.params?.userId}
        onSelect={(userId) => navigation.setParams({ userId })}
      />
    );
  }

  return (
    <TabScreen title={t('map.title')}>
      <QueryBoundary query={toursQuery}>
        {() => (
          <ScreenScrollView onRefresh={toursQuery.refetch}>
            <InactiveMapState tour={currentTour} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
