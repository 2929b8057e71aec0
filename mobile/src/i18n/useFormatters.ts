import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from './createFormatters';
import { useLocale } from './useLocale';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  return useMemo(() => createFormatters(t, locale), [t, locale]);
}
