import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, type Region } from 'react-native-maps';

import { useTheme } from '../../../theme/ThemeProvider';

import type { MapRegion, MapViewProps } from './MapViewProps';
import { PinMarker } from './PinMarker';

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
  // Google Maps accepts neither padding nor camera moves before it is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(convertRegion(region));
  }, [isReady, region]);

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
      {pins.map((pin) => (
        <PinMarker key={pin.id} {...pin} isSelected={isReady && pin.id === selectedPinId} onPress={onPressPin} />
      ))}
    </MapView>
  );
}

/** Remounts the map when the theme changes, because Google Maps reads `userInterfaceStyle` only once. */
export function NativeMapView(props: MapViewProps): ReactElement {
  return <ThemedMapView key={useTheme().isDark ? 'dark' : 'light'} {...props} />;
}
