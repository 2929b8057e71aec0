import { Share } from 'react-native';

import { shareNativeText } from '../shareNativeText';

it('passes the text to the share sheet as its message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareNativeText('Invite code: 7K2M');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Invite code: 7K2M' });
});
