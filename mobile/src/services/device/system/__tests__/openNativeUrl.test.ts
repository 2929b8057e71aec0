import { Linking } from 'react-native';

import { openNativeUrl } from '../openNativeUrl';

beforeEach(() => void Linking.openURL.mockRejectedValue(new Error('Unable to open URL')));

it("resolves when the user cancels iOS's call prompt", async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(openNativeUrl('tel:+902125550100')).resolves.toBeUndefined();
});

it('rejects a call on a device that cannot dial', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(openNativeUrl('tel:+902125550100')).rejects.toThrow('Unable to open URL');
});

it('rejects any other URL that does not open', async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(openNativeUrl('mailto:aisha@example.com')).rejects.toThrow('Unable to open URL');
});
