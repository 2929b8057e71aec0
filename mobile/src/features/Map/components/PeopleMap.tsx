import type { Coordinates, Hotel } from '@qafila/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import type { MapViewProps } from '../../../services/device/map/MapViewProps';
import { useMapPins } from '../hooks/useMapPins';
import { useMapRegion } from '../hooks/useMapRegion';
import { usePositionRequest } from '../hooks/usePositionRequest';
import { getBoundingRegion, getGroupRegion } from '../mapRegions';

import { HotelPinCard } from './HotelPinCard';
import { MapOverlays } from './MapOverlays';
import { PeopleSheet } from './PeopleSheet';
import { PeopleSummaryCard } from './PeopleSummaryCard';
import type { PeopleViewProps } from './PeopleViewProps';
import { PersonCard } from './PersonCard';

interface PeopleMapProps extends PeopleViewProps {
  MapView: ComponentType<MapViewProps>;
  hotel: Hotel | undefined;
  selectedUserId: string | undefined;
}

export function PeopleMap({
  MapView,
  hotel,
  people,
  viewContext,
  selectedUserId,
  onSelect,
}: PeopleMapProps): ReactElement {
  const { t } = useTranslation();
  const { now, ownPosition } = viewContext;
  const [openPanel, setOpenPanel] = useState<'hotel' | 'list' | null>(null);
  const selectedPerson = people.find(({ userId }) => userId === selectedUserId);
  const selectedHotel = openPanel === 'hotel' ? hotel : undefined;
  const positions = people.flatMap(({ position }) => position ?? []);
  const groupRegion = getGroupRegion(positions, hotel);
  const [region, setRegion] = useMapRegion({
    groupRegion,
    hasPositions: positions.length > 0,
    selectedPerson,
    ownPosition,
  });
  const pins = useMapPins(people, hotel, now);
  const { requestPosition, isLocating } = usePositionRequest();

  // An open list would keep Android's back button on the other tabs.
  useFocusEffect(useCallback(() => () => setOpenPanel(null), []));

  function selectPerson(userId: string | undefined): void {
    setOpenPanel(null);
    onSelect(userId);
  }

  // Stable, because the markers are memoised.
  const selectPin = useCallback(
    (pinId: string): void => {
      const isHotelPin = pinId === hotel?.id;
      onSelect(isHotelPin ? undefined : pinId);
      setOpenPanel(isHotelPin ? 'hotel' : null);
    },
    [hotel, onSelect],
  );

  function centerOnUser(): void {
    const centerOnPosition = (position: Coordinates): void => setRegion(getBoundingRegion([position]));
    if (ownPosition) centerOnPosition(ownPosition);
    else requestPosition(centerOnPosition);
  }

  const viewProps = { viewContext, onSelect: selectPerson };

  function renderCard(): ReactElement {
    if (selectedPerson) return <PersonCard person={selectedPerson} {...viewProps} />;
    if (selectedHotel)
      return <HotelPinCard hotel={selectedHotel} ownPosition={ownPosition} onClose={() => setOpenPanel(null)} />;
    return <PeopleSummaryCard people={people} {...viewProps} onOpenList={() => setOpenPanel('list')} />;
  }

  return (
    <MapOverlays
      renderMap={(padding) => (
        <MapView
          pins={pins}
          selectedPinId={selectedUserId ?? selectedHotel?.id}
          ownPosition={ownPosition}
          region={region}
          padding={padding}
          onPressPin={selectPin}
          onPressMap={() => selectPerson(undefined)}
        />
      )}
      controls={
        <>
          <IconButton
            icon="scan"
            variant="text"
            label={t('map.fitEveryone')}
            onPress={() => setRegion({ ...groupRegion })}
          />
          <IconButton
            icon="locate"
            variant="text"
            label={t('map.centerOnMe')}
            isDisabled={isLocating}
            onPress={centerOnUser}
          />
        </>
      }
      card={renderCard()}
      sheet={
        openPanel === 'list' &&
        !selectedPerson && <PeopleSheet people={people} {...viewProps} onClose={() => setOpenPanel(null)} />
      }
    />
  );
}
