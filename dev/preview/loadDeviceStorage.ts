import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceStorage } from '../fakes/fakeStorage';

/** Loads one phone's entries into memory, and writes each change through to AsyncStorage. */
export async function loadDeviceStorage(deviceId: string): Promise<DeviceStorage> {
  const keyPrefix = `device-${deviceId}/`;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await AsyncStorage.multiGet(keys);
  const values = new Map(entries.map(([key, value]) => [key.slice(keyPrefix.length), value ?? '']));

  return {
    get: (key) => values.get(key),
    keys: () => values.keys(),
    set(key, value) {
      values.set(key, value);
      void AsyncStorage.setItem(keyPrefix + key, value);
    },
    delete(key) {
      values.delete(key);
      void AsyncStorage.removeItem(keyPrefix + key);
    },
  };
}
