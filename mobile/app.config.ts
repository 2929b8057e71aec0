import type { ExpoConfig } from 'expo/config';

import { getFirebaseConfig } from './config/firebase';
import permissionPrompts from './config/permissionPrompts.json';
import packageJson from './package.json';
import brandColors from './src/theme/brandColors.json';

const APPLICATION_ID = 'app.qafila.mobile';
/** Android only. Without it the Map tab shows a list. */
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;
/** EAS sets it on its build machines. */
const BUILD_PROFILE = process.env.EAS_BUILD_PROFILE || 'development';
const IS_DEVELOPMENT_BUILD = BUILD_PROFILE === 'development';
/** Socket.IO would read a path as a namespace. */
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/?#]+\/?$/;

function getServerUrl(): string {
  const serverUrl = process.env.QAFILA_SERVER_URL?.trim() ?? '';
  if (IS_DEVELOPMENT_BUILD) return serverUrl || 'http://localhost:3000';
  if (!HTTPS_ORIGIN_PATTERN.test(serverUrl)) {
    throw new Error(`QAFILA_SERVER_URL=${serverUrl} must be an https URL without a path in profile=${BUILD_PROFILE}`);
  }
  return serverUrl;
}

const firebase = getFirebaseConfig(process.env);

const config: ExpoConfig = {
  name: 'Qafila',
  slug: 'qafila',
  scheme: 'qafila',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: brandColors.primary,
  updates: { enabled: false },
  icon: './assets/images/icon.png',
  locales: permissionPrompts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: firebase.iosFile,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // On Android, only the debug manifest allows cleartext traffic.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: IS_DEVELOPMENT_BUILD },
      // Includes motion and the microphone, which libraries link: App Store Connect requires their descriptions.
      ...permissionPrompts.en.ios,
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebase.androidFile,
    allowBackup: false,
    permissions: ['android.permission.BLUETOOTH_ADVERTISE'],
    // The project template and the libraries' manifests declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: brandColors.primary },
  },
  plugins: [
    ...firebase.plugins,
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: brandColors.deepNavy },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: brandColors.primary, defaultChannel: 'default' },
    ],
    ['react-native-ble-plx', { modes: ['central', 'peripheral'] }],
    ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-image-picker',
    ['./plugins/withAndroidAccentColor', { lightColor: brandColors.primary, darkColor: brandColors.darkPrimary }],
    './plugins/withBackupExclusion',
    './plugins/withoutBackgroundFetch',
    './plugins/withoutDuplicateLocationPermissions',
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
        locationAlwaysPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: true }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  extra: {
    eas: { projectId: process.env.EAS_BUILD_PROJECT_ID || process.env.EAS_PROJECT_ID },
    serverUrl: getServerUrl(),
    hasAndroidFirebaseConfig: firebase.androidFile !== undefined,
    hasGoogleMapsKey: GOOGLE_MAPS_API_KEY !== undefined,
    isCrashReportingEnabled: firebase.isCrashReportingEnabled,
  },
};

export default config;
