import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Persistor } from 'redux-persist';

import { useServices } from '../context/ServicesContext';

import { createI18n } from './createI18n';
import { useLocale } from './useLocale';

export function LocaleProvider({ persistor, children }: PropsWithChildren<{ persistor: Persistor }>): ReactElement {
  const { setLayoutDirection, crashReporter } = useServices();
  const locale = useLocale();
  const i18n = useMemo(() => createI18n(locale), [locale]);

  useEffect(() => {
    // A change of direction reloads the app, so the chosen language has to be stored first.
    persistor
      .flush()
      .then(() => setLayoutDirection(locale === 'ar' ? 'rtl' : 'ltr'))
      .catch(crashReporter.reportError);
  }, [crashReporter, locale, persistor, setLayoutDirection]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
