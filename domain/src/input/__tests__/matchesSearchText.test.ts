import { expect, it } from 'vitest';

import { matchesSearchText } from '../text';

it.each([
  ['sahin', true],
  [' SAHIN  ayse ', true],
  ['', true],
  ['ayse demir', false],
])('matches "Ayşe Şahin" against "%s": %s', (searchText, expectedResult) => {
  expect(matchesSearchText('Ayşe Şahin', searchText)).toBe(expectedResult);
});
