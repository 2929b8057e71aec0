import { getCurrentHotel, getTourClock } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryBoundary, Screen, ScreenScrollView } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { RouteProps } from '../../../navigation/types';
import { useTripQuery } from '../../Trip/hooks/tripQueries';
import { HelpCard } from '../components/HelpCard';
import { HelpFooter } from '../components/HelpFooter';
import { OwnAlertBanner } from '../components/OwnAlertBanner';
import { getHelpContact } from '../getHelpContact';
import { useHelpAlerts } from '../hooks/useHelpAlerts';

export function HelpScreen({ route }: RouteProps<'Help'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const now = useCurrentTime();
  const tripQuery = useTripQuery(tourId);
  const alert = useHelpAlerts().ownAlerts.find(({ raise }) => raise.tourId === tourId);

  return (
    <Screen
      title={t('help.title')}
      banner={
        alert && (
          <View className="px-5 pb-3">
            <OwnAlertBanner alert={alert} />
          </View>
        )
      }
      footer={tripQuery.data && <HelpFooter tourId={tourId} contact={getHelpContact(tripQuery.data)} alert={alert} />}
    >
      <QueryBoundary query={tripQuery}>
        {(trip) => (
          <ScreenScrollView>
            <HelpCard
              contact={getHelpContact(trip)}
              hotel={getCurrentHotel(trip.content.hotels, getTourClock(trip.tour, now).date)}
            />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
