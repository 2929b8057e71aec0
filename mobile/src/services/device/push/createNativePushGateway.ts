import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { enqueuePermissionRequest } from '../system/enqueuePermissionRequest';

import type { PushGateway } from './PushGateway';

async function requestPermission(): Promise<boolean> {
  // Android shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Qafila',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return permission.granted;
  return (await enqueuePermissionRequest(Notifications.requestPermissionsAsync)).granted;
}

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Android gets its token from Firebase, which throws in a build without google-services.json. */
function isPushConfigured(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidFirebaseConfig === true;
}

export function createNativePushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // register() runs on every return to the foreground; the prompt appears at most once per launch.
  let permissionRequest: Promise<boolean> | undefined;

  return {
    async register() {
      await (permissionRequest ??= requestPermission());
      if (!isPushConfigured() || !(await hasPermission())) return null;
      return (await Notifications.getDevicePushTokenAsync()).data;
    },
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      // Android's counterpart is a request to Firebase, which fails offline and in a build without Firebase.
      if (Platform.OS === 'ios') await Notifications.unregisterForNotificationsAsync();
    },
    hasPermission,
    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const route = response?.notification.request.content.data?.route;
        if (typeof route !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(route);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
