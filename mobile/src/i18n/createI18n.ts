// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { Locale } from '@qafila/domain';
import { createInstance, type i18n } from 'i18next';

import { isolateOppositeText } from './isolateOppositeText';
import { getTranslation } from './resources';

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { [locale]: { translation: getTranslation(locale) } },
    lng: locale,
    fallbackLng: false,
    initAsync: false,
    // Replaces the default HTML escaping, whose entities React Native would show as text.
    interpolation: { escape: (value) => isolateOppositeText(value, locale === 'ar' ? 'rtl' : 'ltr') },
  });
  return instance;
}
