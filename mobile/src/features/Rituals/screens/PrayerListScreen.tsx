import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ScreenList } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { TripScreen } from '../../Trip/components/TripScreen';
import { NoPrayers } from '../components/prayers/NoPrayers';
import { PrayerRow } from '../components/prayers/PrayerRow';

export function PrayerListScreen({ route }: RouteProps<'PrayerList'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TripScreen tourId={route.params.tourId} title={t('trip.section.prayers')}>
      {({ content, refetch }) => (
        <ScreenList
          data={content.rituals}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Card isPadded={false}>
              <PrayerRow ritual={item} />
            </Card>
          )}
          onRefresh={refetch}
          emptyState={<NoPrayers />}
        />
      )}
    </TripScreen>
  );
}
