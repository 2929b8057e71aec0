import type { Hotel } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenList } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { HotelRow } from '../../Trip/components/hotel/HotelRow';
import { TripScreen } from '../../Trip/components/TripScreen';

export function HotelListScreen({ route, navigation }: RouteProps<'HotelList'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const openForm = (hotel?: Hotel): void => navigation.navigate('HotelForm', { tourId, hotel });

  return (
    <TripScreen
      tourId={tourId}
      title={t('tours.hotels')}
      addAction={{ label: t('manage.hotel.add'), onPress: openForm }}
    >
      {({ content, refetch }) => (
        <ScreenList
          data={content.hotels}
          keyExtractor={(hotel) => hotel.id}
          renderItem={({ item }) => <HotelRow hotel={item} onPress={() => openForm(item)} />}
          onRefresh={refetch}
          emptyState={
            <EmptyState
              cover="makkahDay"
              icon="bed"
              title={t('trip.hotel.empty')}
              message={t('manage.hotel.emptyHint')}
            />
          }
        />
      )}
    </TripScreen>
  );
}
