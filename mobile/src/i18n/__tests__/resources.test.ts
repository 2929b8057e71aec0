import { LOCALES } from '@qafila/domain';

import { createI18n } from '../createI18n';
import { getTranslation } from '../resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listVariables(text) {
  return [...new Set(text.match(/{{\w+}}/g))].filter((variable) => variable !== '{{count}}').sort();
}

const englishEntries = flattenEntries(getTranslation('en'));

describe.each(LOCALES)('locale %s', (locale) => {
  const texts = new Map(flattenEntries(getTranslation(locale)));

  it('has every English key, in each of its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = englishEntries.flatMap(([key]) =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : key,
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the variables of the English text', () => {
    const mismatches = englishEntries.filter(
      ([key, text]) => texts.has(key) && listVariables(text).join() !== listVariables(texts.get(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });
});

it('selects the Arabic dual form for a count of 2', () => {
  expect(createI18n('ar').t('tours.seatsLeft', { count: 2 })).toBe('بقي مقعدان');
});
