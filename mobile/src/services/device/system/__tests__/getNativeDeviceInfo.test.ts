import { getLocales } from 'expo-localization';

import { getNativeDeviceInfo } from '../getNativeDeviceInfo';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it("reports the platform, the languages in order, the first locale's region and the app version", () => {
  getLocales.mockReturnValue([
    { languageTag: 'tr-TR', languageCode: 'tr', regionCode: 'TR' },
    { languageTag: 'zh-Hans-CN', languageCode: 'zh', regionCode: 'CN' },
  ]);

  expect(getNativeDeviceInfo()).toEqual({
    platform: 'ios',
    languageCodes: ['tr', 'zh'],
    regionCode: 'TR',
    appVersion: '1.2.3',
  });
});

it("ignores Android's obsolete language code for Indonesian", () => {
  getLocales.mockReturnValue([{ languageTag: 'id-ID', languageCode: 'in', regionCode: 'ID' }]);

  expect(getNativeDeviceInfo().languageCodes).toEqual(['id']);
});
