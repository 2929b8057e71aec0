import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import { enqueuePermissionRequest } from '../system/enqueuePermissionRequest';

const ANDROID_12_API_LEVEL = 31;

/** Empty on iOS, which prompts by itself and reports a refusal as the adapter's state. */
function listRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (Platform.Version < ANDROID_12_API_LEVEL) return ['android.permission.ACCESS_FINE_LOCATION'];
  return [
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.BLUETOOTH_ADVERTISE',
  ];
}

export async function hasBluetoothPermissions(): Promise<boolean> {
  const results = await Promise.all(listRequiredPermissions().map((name) => PermissionsAndroid.check(name)));
  return results.every(Boolean);
}

export async function requestBluetoothPermissions(): Promise<void> {
  if (await hasBluetoothPermissions()) return;
  await enqueuePermissionRequest(() => PermissionsAndroid.requestMultiple(listRequiredPermissions()));
}
