import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, TabScreen } from '../../../components';
import type { TabParams } from '../../../navigation/types';
import { ActiveTour } from '../components/ActiveTour';
import { NoActiveTour } from '../components/NoActiveTour';
import { TripGreeting } from '../components/TripGreeting';
import { useMemberToursQuery } from '../hooks/tripQueries';
import { useTourSelection } from '../hooks/useTourSelection';

export function MyTripScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'MyTrip'>): ReactElement {
  const { t } = useTranslation();
  const toursQuery = useMemberToursQuery();
  const { tripTour, currentTour } = useTourSelection();

  if (!tripTour) {
    return (
      <TabScreen title={t('trip.title')}>
        <QueryBoundary query={toursQuery}>
          {() => <NoActiveTour inactiveTour={currentTour} onRefresh={toursQuery.refetch} />}
        </QueryBoundary>
      </TabScreen>
    );
  }

  return (
    <TabScreen title={<TripGreeting tour={tripTour} />}>
      <ActiveTour
        tourId={tripTour.id}
        section={route.params?.section ?? 'today'}
        onSelectSection={(section) => navigation.setParams({ section })}
      />
    </TabScreen>
  );
}
