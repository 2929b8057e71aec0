import { getRandomValues } from 'expo-crypto';
import { Linking } from 'react-native';

import { createNativeServices } from '../createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { serverUrl: 'https://qafila.example' } } }));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((bytes) => bytes.fill(7)) }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../map/NativeMapView', () => ({}));
jest.mock('../timePicker/NativeTimePicker', () => ({}));
jest.mock('react-native-webview', () => ({}));

it("reads the server URL from the build's configuration", () => {
  expect(createNativeServices().serverUrl).toBe('https://qafila.example');
});

it("takes random bytes from the system's secure generator", () => {
  expect(createNativeServices().generateRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
  expect(getRandomValues).toHaveBeenCalledTimes(1);
});

it('opens a URL in the app that the system chooses', async () => {
  await createNativeServices().openUrl('tel:+902125550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+902125550100');
});

it("opens the app's page in the system settings", async () => {
  await createNativeServices().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
