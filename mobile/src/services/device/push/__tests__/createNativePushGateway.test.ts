import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushGateway } from '../createNativePushGateway';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const response = { notification: { request: { content: { data: { route: '/tours/1/today' } } } } };

beforeEach(() => jest.clearAllMocks());

it('returns the native token when notifications are allowed', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await createNativePushGateway().register()).toBe('native-token');
});

it.each([
  [true, 'native-token'],
  [false, null],
])('on Android with hasAndroidFirebaseConfig=%s returns %s', async (hasAndroidFirebaseConfig, expectedToken) => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  Constants.expoConfig.extra = { hasAndroidFirebaseConfig };
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  const token = await createNativePushGateway().register();
  platform.restore();

  expect(token).toBe(expectedToken);
});

it('returns null when the user refuses', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createNativePushGateway().register()).toBeNull();
});

it('prompts once per launch', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const gateway = createNativePushGateway();

  await gateway.register();
  await gateway.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  createNativePushGateway().onOpen(listener);

  expect(listener).toHaveBeenCalledWith('/tours/1/today');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNativePushGateway().onOpen(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener).toHaveBeenCalledWith('/tours/1/today');
});

it('reads the permission without a prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createNativePushGateway().hasPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('removes the delivered notifications when it unregisters', async () => {
  await createNativePushGateway().unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
