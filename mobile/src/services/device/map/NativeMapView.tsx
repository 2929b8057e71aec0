import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type MapMarker, type Region } from 'react-native-maps';

import alertImage from '../../../../assets/images/markers/alert.png';
import droppedImage from '../../../../assets/images/markers/dropped.png';
import hotelImage from '../../../../assets/images/markers/hotel.png';
import pilgrimImage from '../../../../assets/images/markers/pilgrim.png';
import staffImage from '../../../../assets/images/markers/staff.png';
import stalePilgrimImage from '../../../../assets/images/markers/stalePilgrim.png';
import staleStaffImage from '../../../../assets/images/markers/staleStaff.png';
import { useTheme } from '../../../theme/ThemeProvider';

import type { MapRegion, MapViewProps, PinKind } from './MapViewProps';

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

function convertRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function ThemedMapView({
  pins,
  selectedPinId,
  ownPosition,
  region,
  padding,
  onPressPin,
  onPressMap,
}: MapViewProps): ReactElement {
  const { isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const selectedMarkerRef = useRef<MapMarker>(null);
  // Google Maps accepts neither padding nor camera moves before it is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertRegion(region));
  }, [isReady, region]);

  useEffect(() => {
    if (isReady) selectedMarkerRef.current?.showCallout();
  }, [isReady, selectedPinId]);

  function reportMapPress({ latitude, longitude }: LatLng): void {
    onPressMap({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertRegion(region)}
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={ownPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPoiClick={({ nativeEvent }) => reportMapPress(nativeEvent.coordinate)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') reportMapPress(nativeEvent.coordinate);
      }}
    >
      {pins.map(({ id, kind, lat, lng, title, description }) => (
        <Marker
          key={id}
          ref={id === selectedPinId ? selectedMarkerRef : undefined}
          image={MARKERS[kind].image}
          zIndex={id === selectedPinId ? SELECTED_Z_INDEX : MARKERS[kind].zIndex}
          coordinate={{ latitude: lat, longitude: lng }}
          centerOffset={MARKER_CENTER_OFFSET}
          title={title}
          description={description}
          stopPropagation
          onPress={() => onPressPin?.(id)}
        />
      ))}
    </MapView>
  );
}

/** Remounts the map when the theme changes, because Google Maps reads `userInterfaceStyle` only once. */
export function NativeMapView(props: MapViewProps): ReactElement {
  return <ThemedMapView key={useTheme().isDark ? 'dark' : 'light'} {...props} />;
}
