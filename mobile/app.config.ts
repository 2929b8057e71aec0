import type { ExpoConfig } from 'expo/config';

import { getFirebaseConfig } from './config/firebase';
import permissionPrompts from './config/permissionPrompts.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.qafila.mobile';
const BRAND_COLOR = '#0369A1';
const SPLASH_COLOR = '#1E3560';
/** Android only. Without it the Map tab shows a list. */
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;

function getServerUrl(): string {
  const serverUrl = process.env.QAFILA_SERVER_URL;
  if (process.env.EAS_BUILD_PROFILE === 'production' && !serverUrl?.startsWith('https://')) {
    throw new Error(`QAFILA_SERVER_URL=${serverUrl} must be an https URL in a production build`);
  }
  return serverUrl ?? 'http://localhost:3000';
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
  icon: './assets/images/icon.png',
  locales: permissionPrompts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: firebase.iosFile,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...permissionPrompts.en.ios },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebase.androidFile,
    allowBackup: false,
    permissions: ['android.permission.BLUETOOTH_ADVERTISE'],
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    ...firebase.plugins,
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: SPLASH_COLOR },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    ['react-native-ble-plx', { modes: ['central', 'peripheral'] }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    './plugins/withBackupExclusion',
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  extra: {
    serverUrl: getServerUrl(),
    hasGoogleMapsKey: GOOGLE_MAPS_API_KEY !== undefined,
    isCrashReportingEnabled: firebase.isCrashReportingEnabled,
  },
};

export default config;
