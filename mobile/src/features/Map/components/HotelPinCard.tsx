import { getCoordinates, getDistanceM, type Coordinates, type Hotel } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';
import { HotelButtons } from '../../Trip/components/hotel/HotelButtons';
import { formatDistance } from '../formatDistance';

interface HotelPinCardProps {
  hotel: Hotel;
  ownPosition: Coordinates | null;
  onClose: () => void;
}

export function HotelPinCard({ hotel, ownPosition, onClose }: HotelPinCardProps): ReactElement {
  const { t } = useTranslation();
  const coordinates = getCoordinates(hotel);
  const distance = coordinates && ownPosition && formatDistance(t, getDistanceM(ownPosition, coordinates));

  return (
    <Card isPadded={false}>
      <ListRow
        icon="bed"
        title={hotel.name}
        subtitle={joinDetails(t('map.yourHotel'), distance)}
        trailing={<IconButton icon="close" variant="text" label={t('common.close')} onPress={onClose} />}
      />
      <View className="px-4 pb-4">
        <HotelButtons hotel={hotel} />
      </View>
    </Card>
  );
}
