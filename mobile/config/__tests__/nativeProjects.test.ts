/* Checks a production build's Android manifest and Info.plist, after every config plugin has run. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/tokens';
import permissionPrompts from '../permissionPrompts.json';

function runJsonCommand(...commandArguments) {
  const env = {
    ...process.env,
    EAS_BUILD_PROFILE: 'production',
    QAFILA_SERVER_URL: 'https://qafila.example',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  return JSON.parse(execFileSync('npx', [...commandArguments, '--json'], { env, encoding: 'utf8' }));
}

/** Returns the permissions that Gradle merges in from the linked libraries' own manifests. */
function listLibraryPermissions() {
  const { modules } = runJsonCommand('expo-modules-autolinking', 'resolve', '--platform', 'android');
  const { dependencies } = runJsonCommand('expo-modules-autolinking', 'react-native-config', '--platform', 'android');
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*:name="(.+?)"/g)])
    .map((match) => match[1]);
}

const { android, ios } = runJsonCommand('expo', 'config', '--type', 'introspect')._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application[0].$;

  it('requests exactly the permissions that the app uses', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('declares no permission a second time', () => {
    const mergeRules = manifest['uses-permission-sdk-23'].map(({ $: attributes }) => attributes['tools:node']);

    expect(mergeRules).toEqual(['remove', 'remove']);
  });

  it('disables backup', () => {
    expect(applicationAttributes['android:allowBackup']).toBe('false');
  });

  it.each([
    ['colors', LIGHT_COLORS.primary],
    ['colorsNight', DARK_COLORS.primary],
  ])("uses the theme's primary colour as the accent in %s", (resourceName, expectedColor) => {
    expect(android[resourceName].resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: expectedColor });
  });

  it('does not enable cleartext traffic', () => {
    expect(applicationAttributes).not.toHaveProperty('android:usesCleartextTraffic');
  });
});

describe('iOS', () => {
  const { infoPlist } = ios;

  it('has exactly the translated usage descriptions', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      ...permissionPrompts.en.ios,
      // A build phase of expo-dev-client removes this key from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has exactly the background modes that the app uses', () => {
    const expectedModes = ['audio', 'bluetooth-central', 'bluetooth-peripheral', 'location'];

    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(expectedModes);
  });

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
  });

  it('has only the push entitlement', () => {
    expect(Object.keys(ios.entitlements)).toEqual(['aps-environment']);
  });
});
