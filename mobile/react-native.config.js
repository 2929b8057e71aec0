const { getFirebaseConfig } = require('./config/firebase');

const UNLINKED_DEPENDENCY = { platforms: { android: null, ios: null } };

// Firebase's native modules cannot start without the google-services files.
module.exports = {
  dependencies: getFirebaseConfig(process.env).isCrashReportingEnabled
    ? {}
    : { '@react-native-firebase/app': UNLINKED_DEPENDENCY, '@react-native-firebase/crashlytics': UNLINKED_DEPENDENCY },
};
