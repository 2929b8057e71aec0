import { HOLY_CITY_COORDINATES, type Coordinates } from '@qafila/domain';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, ButtonRow, Sheet } from '../../../components';
import type { MapPin, MapViewProps } from '../../../services/device/map/MapViewProps';
import { getBoundingRegion } from '../mapRegions';

const MAP_HEIGHT_RATIO = 0.45;

interface PinDropSheetProps {
  MapView: ComponentType<MapViewProps>;
  initialCoordinates: Coordinates | null;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

export function PinDropSheet({ MapView, initialCoordinates, onConfirm, onClose }: PinDropSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [coordinates, setCoordinates] = useState(initialCoordinates);
  const [region, setRegion] = useState(() => getBoundingRegion([initialCoordinates ?? HOLY_CITY_COORDINATES.makkah]));
  const pins: MapPin[] = coordinates
    ? [{ ...coordinates, id: 'dropped', kind: 'dropped', title: t('map.pin.label'), description: '' }]
    : [];

  function confirmPin(): void {
    if (coordinates) onConfirm(coordinates);
    onClose();
  }

  return (
    <Sheet title={t('map.pin.drop')} subtitle={t('map.pin.hint')} onClose={onClose}>
      <ButtonRow>
        {(['makkah', 'madinah'] as const).map((city) => (
          <Button
            key={city}
            variant="outline"
            size="compact"
            label={t(`map.city.${city}`)}
            onPress={() => setRegion(getBoundingRegion([HOLY_CITY_COORDINATES[city]]))}
          />
        ))}
      </ButtonRow>
      <View className="overflow-hidden rounded-card" style={{ height: height * MAP_HEIGHT_RATIO }}>
        <MapView pins={pins} ownPosition={null} region={region} onPressMap={setCoordinates} />
      </View>
      <Button label={t('map.pin.confirm')} isDisabled={!coordinates} onPress={confirmPin} />
    </Sheet>
  );
}
