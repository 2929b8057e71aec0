import { createI18n } from '../../../i18n/createI18n';
import { formatDistance } from '../formatDistance';

it.each([
  ['en', 8.4, '8 m'],
  ['en', 243, '240 m'],
  ['en', 997, '1.0 km'],
  ['tr', 1320, '1,3 km'],
  ['en', 339_200, '339 km'],
])('formats in %s %d metres as %s', (locale, distanceM, expectedText) => {
  expect(formatDistance(createI18n(locale).t, distanceM)).toBe(expectedText);
});
