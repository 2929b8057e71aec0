import { getCoordinates, type Hotel } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../../components';
import { useExternalLinks } from '../../../../hooks/useExternalLinks';
import { formatHotelAddress } from '../../formatHotelAddress';

export function HotelButtons({ hotel }: { hotel: Hotel }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDirections } = useExternalLinks();

  return (
    <ButtonRow>
      <Button
        size="compact"
        icon="navigate"
        label={t('common.directions')}
        onPress={() => openDirections(getCoordinates(hotel) ?? `${hotel.name}, ${formatHotelAddress(hotel)}`)}
      />
      <Button
        variant="tonal"
        size="compact"
        icon="car"
        label={t('help.driver.title')}
        onPress={() => navigation.navigate('ShowDriver', { tourId: hotel.tourId, hotelId: hotel.id })}
      />
    </ButtonRow>
  );
}
