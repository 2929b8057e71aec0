const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

function findProjectFile(filePath) {
  return existsSync(resolve(__dirname, '..', filePath)) ? filePath : undefined;
}

const CRASHLYTICS_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

/** Firebase's plugins throw for a platform without its google-services file, so Crashlytics needs both files. */
function getFirebaseConfig(environment) {
  const androidFile = findProjectFile(environment.GOOGLE_SERVICES_JSON || './google-services.json');
  const iosFile = findProjectFile(environment.GOOGLE_SERVICE_INFO_PLIST || './GoogleService-Info.plist');
  const isCrashReportingEnabled = Boolean(androidFile && iosFile);
  return { androidFile, iosFile, isCrashReportingEnabled, plugins: isCrashReportingEnabled ? CRASHLYTICS_PLUGINS : [] };
}

module.exports = { getFirebaseConfig };
