import type { TourStatus } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeAppearance } from '../../../components';

const STATUS_BADGES: Record<TourStatus, BadgeAppearance> = {
  draft: { tone: 'neutral', icon: 'create' },
  published: { tone: 'success', icon: 'checkmark-circle' },
  closed: { tone: 'warning', icon: 'lock-closed' },
  active: { tone: 'primary', icon: 'navigate-circle' },
  finished: { tone: 'neutral', icon: 'flag' },
};

export function TourStatusBadge({ status }: { status: TourStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...STATUS_BADGES[status]} label={t(`manage.status.${status}`)} />;
}
