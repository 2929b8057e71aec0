import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Marker, type MapMarker } from 'react-native-maps';

import alertImage from '../../../../assets/images/markers/alert.png';
import droppedImage from '../../../../assets/images/markers/dropped.png';
import hotelImage from '../../../../assets/images/markers/hotel.png';
import pilgrimImage from '../../../../assets/images/markers/pilgrim.png';
import staffImage from '../../../../assets/images/markers/staff.png';
import stalePilgrimImage from '../../../../assets/images/markers/stalePilgrim.png';
import staleStaffImage from '../../../../assets/images/markers/staleStaff.png';

import type { MapPin, MapViewProps, PinKind } from './MapViewProps';

/** Images, because marker child views are clipped on the New Architecture and `pinColor` cannot be grey. */
const MARKERS: Record<PinKind, { image: number; zIndex: number }> = {
  stalePilgrim: { image: stalePilgrimImage, zIndex: 1 },
  pilgrim: { image: pilgrimImage, zIndex: 2 },
  hotel: { image: hotelImage, zIndex: 3 },
  staleStaff: { image: staleStaffImage, zIndex: 4 },
  staff: { image: staffImage, zIndex: 5 },
  dropped: { image: droppedImage, zIndex: 6 },
  alert: { image: alertImage, zIndex: 7 },
};

const SELECTED_Z_INDEX = 8;

/** Apple Maps centres an image on its coordinate; this moves the tip of the 52-point marker there. */
const MARKER_CENTER_OFFSET = { x: 0, y: -26 };

interface PinMarkerProps extends MapPin {
  isSelected: boolean;
  onPress: MapViewProps['onPressPin'];
}

/** Memoised, so that one member's ping re-renders one marker. */
export const PinMarker = memo(function PinMarker({ isSelected, onPress, ...pin }: PinMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);

  useEffect(() => {
    if (isSelected) markerRef.current?.showCallout();
  }, [isSelected]);

  return (
    <Marker
      ref={markerRef}
      image={MARKERS[pin.kind].image}
      zIndex={isSelected ? SELECTED_Z_INDEX : MARKERS[pin.kind].zIndex}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      centerOffset={MARKER_CENTER_OFFSET}
      title={pin.title}
      description={pin.description}
      stopPropagation
      onPress={() => onPress?.(pin.id)}
    />
  );
});
