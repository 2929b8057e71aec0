import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components';

export function NoSearchResults(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText color="textMuted" align="center">
      {t('common.noSearchResults')}
    </AppText>
  );
}
