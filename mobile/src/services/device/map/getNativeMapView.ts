import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { MapViewProps } from './MapViewProps';
import { NativeMapView } from './NativeMapView';

/** iOS uses Apple Maps, which needs no key. Google Maps crashes without one. */
export function getNativeMapView(): ComponentType<MapViewProps> | null {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true ? NativeMapView : null;
}
