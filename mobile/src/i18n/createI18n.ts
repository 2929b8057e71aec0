// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { Locale } from '@qafila/domain';
import { createInstance, type i18n } from 'i18next';

import { getTranslation } from './resources';

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { [locale]: { translation: getTranslation(locale) } },
    lng: locale,
    fallbackLng: false,
    initAsync: false,
    // React Native renders strings as text, so escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
