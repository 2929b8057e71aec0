import type { Coordinates } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { usePositionRequest } from '../hooks/usePositionRequest';

import { PinDropSheet } from './PinDropSheet';

interface CoordinatePickerProps {
  value: Coordinates | null;
  onChange: (coordinates: Coordinates) => void;
}

export function CoordinatePicker({ value, onChange }: CoordinatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { requestPosition, isLocating } = usePositionRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ButtonRow>
        {MapView && (
          <Button
            variant="tonal"
            size="compact"
            icon="location"
            label={t('map.pin.drop')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <Button
          variant="tonal"
          size="compact"
          icon="locate"
          label={t('map.pin.myPosition')}
          isLoading={isLocating}
          onPress={() => requestPosition(onChange)}
        />
      </ButtonRow>
      {MapView && isSheetOpen && (
        <PinDropSheet
          MapView={MapView}
          initialCoordinates={value}
          onConfirm={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
