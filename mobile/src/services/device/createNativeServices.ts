import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { createNativeAudioPlayer } from './audio/createNativeAudioPlayer';
import { nativeCamera } from './camera/nativeCamera';
import { createNativeCrashReporter } from './crashReporter/createNativeCrashReporter';
import type { DeviceServices } from './DeviceServices';
import { NativeDocumentView } from './documentView/NativeDocumentView';
import { nativeFeedbackServices } from './feedback/nativeFeedbackServices';
import { nativeFileServices } from './files/nativeFileServices';
import { createNativeLocationProvider } from './location/createNativeLocationProvider';
import { getNativeMapView } from './map/getNativeMapView';
import { createNativePushGateway } from './push/createNativePushGateway';
import { createNativeRelayTransport } from './relay/createNativeRelayTransport';
import { nativeSqlite } from './sqlite/nativeSqlite';
import { nativeSecureStorage } from './storage/nativeSecureStorage';
import { copyNativeText } from './system/copyNativeText';
import { getNativeDeviceInfo } from './system/getNativeDeviceInfo';
import { observeForegroundStatus, observeNetworkStatus } from './system/observeDeviceStatus';
import { openNativeUrl } from './system/openNativeUrl';
import { setNativeAppearance } from './system/setNativeAppearance';
import { setNativeLayoutDirection } from './system/setNativeLayoutDirection';
import { shareNativeText } from './system/shareNativeText';
import { nativeTextRecognizer } from './textRecognition/nativeTextRecognizer';
import { NativeTimePicker } from './timePicker/NativeTimePicker';

export function createNativeServices(): DeviceServices {
  const { serverUrl, isCrashReportingEnabled } = Constants.expoConfig?.extra ?? {};
  const crashReporter = createNativeCrashReporter(isCrashReportingEnabled === true);
  return {
    serverUrl,
    deviceInfo: getNativeDeviceInfo(),
    secureStorage: nativeSecureStorage,
    keyValueStorage: AsyncStorage,
    sqlite: nativeSqlite,
    ...nativeFileServices,
    ...nativeFeedbackServices,
    createAudioPlayer: createNativeAudioPlayer,
    camera: nativeCamera,
    textRecognizer: nativeTextRecognizer,
    DocumentView: NativeDocumentView,
    isOnline: observeNetworkStatus(),
    isInForeground: observeForegroundStatus(),
    location: createNativeLocationProvider(),
    MapView: getNativeMapView(),
    pushGateway: createNativePushGateway(),
    crashReporter,
    generateUuid: randomUUID,
    // getRandomBytes can fall back to Math.random in development.
    generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    relayTransport: createNativeRelayTransport(crashReporter.reportError),
    copyText: copyNativeText,
    openUrl: openNativeUrl,
    shareText: shareNativeText,
    openSystemSettings: () => Linking.openSettings(),
    setAppearance: setNativeAppearance,
    setLayoutDirection: setNativeLayoutDirection,
    TimePicker: NativeTimePicker,
  };
}
