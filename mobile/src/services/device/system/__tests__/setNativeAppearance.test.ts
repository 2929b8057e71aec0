import { Appearance } from 'react-native';

import { setNativeAppearance } from '../setNativeAppearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps appearance=%s to colorScheme=%s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
