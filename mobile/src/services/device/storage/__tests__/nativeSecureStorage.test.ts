import { setItemAsync } from 'expo-secure-store';

import { nativeSecureStorage } from '../nativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('writes values that stay readable on a locked phone', async () => {
  await nativeSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'afterFirstUnlock' });
});
