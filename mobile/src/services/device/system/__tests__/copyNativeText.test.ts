import { setStringAsync } from 'expo-clipboard';

import { copyNativeText } from '../copyNativeText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

it('puts the text on the clipboard', async () => {
  await copyNativeText('Gate 79');

  expect(setStringAsync).toHaveBeenCalledWith('Gate 79');
});
