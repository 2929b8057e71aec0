import { Vibration } from 'react-native';

import { nativeFeedbackServices } from '../nativeFeedbackServices';

it.each([
  ['count', 0],
  ['undo', 0],
  ['finish', 1],
])('for the %s pattern, starts the long vibration %i times', async (pattern, expectedCallCount) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReset();

  await nativeFeedbackServices.haptics.playPattern(pattern);

  expect(vibrate).toHaveBeenCalledTimes(expectedCallCount);
});
