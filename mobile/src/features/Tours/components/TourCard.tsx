import type { TourSummary } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge, Card, Cover, getTourCover } from '../../../components';

import { TourFacts } from './TourFacts';

const LOW_SEAT_COUNT = 5;

export function TourCard({ tour }: { tour: TourSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { availableSeatCount } = tour;

  return (
    <Card isPadded={false} onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}>
      <Cover name={getTourCover(tour.id)} className="min-h-36 items-start p-3">
        <Badge
          tone={availableSeatCount <= LOW_SEAT_COUNT ? 'warning' : 'success'}
          label={t('tours.seatsLeft', { count: availableSeatCount })}
        />
      </Cover>
      <View className="gap-1.5 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="heading" className="shrink">
            {tour.title}
          </AppText>
          <AppText variant="item" color="primary" className="shrink">
            {tour.priceText}
          </AppText>
        </View>
        <TourFacts tour={tour} />
      </View>
    </Card>
  );
}
