import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { setNativeLayoutDirection } from '../setNativeLayoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(async () => {
  jest.clearAllMocks();
  I18nManager.isRTL = false;
  await AsyncStorage.clear();
});

it('does not reload in the current direction', async () => {
  await setNativeLayoutDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('forces the new direction and reloads', async () => {
  await setNativeLayoutDirection('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload again when the system ignored the change', async () => {
  await setNativeLayoutDirection('rtl');
  await setNativeLayoutDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload when it cannot record the attempt', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(setNativeLayoutDirection('rtl')).rejects.toThrow('Disk full');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('reloads for each later change', async () => {
  for (const direction of ['rtl', 'ltr', 'rtl']) {
    await setNativeLayoutDirection(direction);
    I18nManager.isRTL = direction === 'rtl';
    await setNativeLayoutDirection(direction);
  }

  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
