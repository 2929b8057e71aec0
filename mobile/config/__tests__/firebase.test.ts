import { getFirebaseConfig } from '../firebase';

const EXISTING_FILE = './package.json';
const MISSING_FILE = './missing-file';

const getConfig = (androidFile, iosFile) =>
  getFirebaseConfig({ GOOGLE_SERVICES_JSON: androidFile, GOOGLE_SERVICE_INFO_PLIST: iosFile });

it('adds no Firebase plugin without the google-services files', () => {
  expect(getConfig(MISSING_FILE, MISSING_FILE)).toEqual({ isCrashReportingEnabled: false, plugins: [] });
});

it("keeps Android's file for push when iOS's is missing", () => {
  expect(getConfig(EXISTING_FILE, MISSING_FILE)).toMatchObject({ androidFile: EXISTING_FILE, plugins: [] });
});

it('adds Crashlytics with both files', () => {
  expect(getConfig(EXISTING_FILE, EXISTING_FILE).plugins).toContain('@react-native-firebase/crashlytics');
});
