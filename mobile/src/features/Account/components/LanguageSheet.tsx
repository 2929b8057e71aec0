import { LOCALES, type Locale } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { OptionSheet } from '../../../components';
import { useLocale } from '../../../i18n/useLocale';
import { updateSettings } from '../../../store/settingsSlice';

/** Each language in its own words, so that its speakers find it whatever the current language. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  ar: 'العربية',
  tr: 'Türkçe',
  id: 'Bahasa Indonesia',
};

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const currentLocale = useLocale();
  const options = LOCALES.map((locale) => ({
    value: locale,
    label: LANGUAGE_NAMES[locale],
    description: i18n.dir(locale) === i18n.dir(currentLocale) ? undefined : t('account.settings.restartHint'),
  }));

  return (
    <OptionSheet
      title={t('account.settings.language')}
      options={options}
      selectedValue={currentLocale}
      onSelect={(locale) => dispatch(updateSettings({ locale }))}
      onClose={onClose}
    />
  );
}
