import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components';

export function NoPrayers(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState cover="madinahDawn" icon="book" title={t('trip.noPrayers')} message={t('trip.notAddedYet')} />;
}
