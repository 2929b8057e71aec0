import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';

export function NoSearchResults(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText color="textMuted" align="center" className="py-6">
      {t('common.noSearchResults')}
    </AppText>
  );
}
