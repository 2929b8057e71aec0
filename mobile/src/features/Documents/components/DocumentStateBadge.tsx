import type { DocumentState } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { STATE_BADGES } from '../appearance';

export function DocumentStateBadge({ state }: { state: DocumentState }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATE_BADGES[state]} label={t(`documents.state.${state}`)} />;
}
