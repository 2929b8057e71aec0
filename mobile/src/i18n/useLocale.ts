import { LOCALES, type Locale } from '@qafila/domain';

import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../store/hooks';

function isLocale(languageCode: string): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

/** Returns the chosen language, or else the device's first supported one. */
export function useLocale(): Locale {
  const { deviceInfo } = useServices();
  return useAppSelector((state) => state.settings.locale) ?? deviceInfo.languageCodes.find(isLocale) ?? 'en';
}
