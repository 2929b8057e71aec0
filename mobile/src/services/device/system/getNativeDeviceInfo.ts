import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../DeviceServices';

export function getNativeDeviceInfo(): DeviceInfo {
  const locales = getLocales();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    // languageTag has `id` for Indonesian, where Android's languageCode has the obsolete `in`.
    languageCodes: locales.map(({ languageTag }) => languageTag.replace(/-.*/, '')),
    regionCode: locales[0].regionCode,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
