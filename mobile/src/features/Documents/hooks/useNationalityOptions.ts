import { COUNTRY_CODES, UNSPECIFIED_NATIONALITY, type Locale } from '@qafila/domain';
import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import id from 'i18n-iso-countries/langs/id.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components/sheets/OptionList';
import { useServices } from '../../../context/ServicesContext';
import { useLocale } from '../../../i18n/useLocale';

/** By ISO 3166-1 alpha-2 code. An array has the official name first, then the common one. */
const COUNTRY_NAMES: Record<Locale, { countries: Record<string, string | string[]> }> = { ar, en, id, tr };

/** Returns the countries by name, with the phone's own region first. */
export function useNationalityOptions(): Option<string>[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const { regionCode } = useServices().deviceInfo;

  return useMemo(() => {
    const collator = new Intl.Collator(locale);
    const countries = COUNTRY_CODES.map(({ alpha2, alpha3 }) => {
      const [label = alpha3, description] = [COUNTRY_NAMES[locale].countries[alpha2]].flat();
      return { value: alpha3, label, description, priority: alpha2 === regionCode ? 0 : 1 };
    });
    countries.sort((first, second) => first.priority - second.priority || collator.compare(first.label, second.label));
    return [...countries, { value: UNSPECIFIED_NATIONALITY, label: t('documents.field.otherNationality') }];
  }, [locale, regionCode, t]);
}
