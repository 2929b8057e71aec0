import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';

/** A banner, because the keyboard would cover the text of a full empty state. */
export function NoMatchingTravellers(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="neutral" icon="search" message={t('roster.noMatch')} />;
}
