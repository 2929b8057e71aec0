import { LOCALES } from '@qafila/domain';

import permissionPrompts from '../permissionPrompts.json';

it.each(LOCALES)('has every permission prompt in locale %s', (locale) => {
  expect(Object.keys(permissionPrompts[locale].ios)).toEqual(Object.keys(permissionPrompts.en.ios));
});
