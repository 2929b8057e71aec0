import type { Hotel } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, EmptyState, ScreenScrollView } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { TripScreen } from '../../Trip/components/TripScreen';
import { formatHotelAddress } from '../../Trip/formatHotelAddress';
import { BilingualCard } from '../components/BilingualCard';

function DriverCard({ hotel }: { hotel: Hotel }): ReactElement {
  const { name, arabicName, arabicAddress } = hotel;
  return (
    <BilingualCard reader="driver">
      {arabicName ? (
        <AppText variant="display" color="primary" direction="rtl" accessibilityLanguage="ar">
          {arabicName}
        </AppText>
      ) : null}
      {arabicAddress ? (
        <AppText variant="headline" weight="regular" direction="rtl" accessibilityLanguage="ar">
          {arabicAddress}
        </AppText>
      ) : null}
      <View>
        <AppText variant={arabicName ? 'heading' : 'title'}>{name}</AppText>
        <AppText variant={arabicAddress ? 'body' : 'headline'} weight="regular" selectable>
          {formatHotelAddress(hotel)}
        </AppText>
      </View>
    </BilingualCard>
  );
}

export function ShowDriverScreen({ route }: RouteProps<'ShowDriver'>): ReactElement {
  const { tourId, hotelId } = route.params;
  const { t } = useTranslation();

  return (
    <TripScreen tourId={tourId} title={t('help.driver.title')}>
      {({ content }) => {
        const hotel = content.hotels.find(({ id }) => id === hotelId);
        return (
          <ScreenScrollView>
            {hotel ? (
              <DriverCard hotel={hotel} />
            ) : (
              <EmptyState icon="bed" title={t('help.hotel')} message={t('errors.NOT_FOUND')} />
            )}
          </ScreenScrollView>
        );
      }}
    </TripScreen>
  );
}
