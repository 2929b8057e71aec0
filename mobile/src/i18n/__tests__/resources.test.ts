import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LOCALES } from '@qafila/domain';

import { createI18n } from '../createI18n';
import { getTranslation } from '../resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const KEY_LITERAL = /['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)['`]/g;

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listVariables(text) {
  return [...new Set(text.match(/{{\w+}}/g))].filter((variable) => variable !== '{{count}}').sort();
}

/** Matches 'tours.title', and `tours.unavailable.${status}`, where an expression stands for one segment. */
function listKeyPatternsInSource() {
  const sourceDirectory = path.join(__dirname, '../..');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((filePath) => /\.tsx?$/.test(filePath) && !/__tests__|locales/.test(filePath))
    .flatMap((filePath) => [...readFileSync(path.join(sourceDirectory, filePath), 'utf8').matchAll(KEY_LITERAL)])
    .map(([, key]) => new RegExp(`^${key.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}$`));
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

it('has no key that the source does not use', () => {
  const keyPatterns = listKeyPatternsInSource();
  const keys = englishEntries.map(([key]) => key.replace(PLURAL_SUFFIX, ''));

  expect(keys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

it('selects the Arabic dual form for a count of 2', () => {
  expect(createI18n('ar').t('tours.seatsLeft', { count: 2 })).toBe('بقي مقعدان');
});
