import { needsPassport, type TravellerReadiness } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../../../components';
import { countDocumentsToReview } from '../../readinessCounts';

interface ReviewSummaryRowProps {
  title: string;
  travellers: TravellerReadiness[];
  onPress: () => void;
}

export function ReviewSummaryRow({ title, travellers, onPress }: ReviewSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const reviewCount = countDocumentsToReview(travellers);
  const unsentCount = travellers.filter(needsPassport).length;
  const summary = unsentCount > 0 ? t('documents.hub.unsentCount', { total: unsentCount }) : t('documents.hub.allSent');

  return (
    <ListRow
      icon="id-card"
      title={title}
      subtitle={travellers.length > 0 ? summary : null}
      badge={reviewCount > 0 && <Badge tone="warning" label={t('documents.review.count', { total: reviewCount })} />}
      onPress={onPress}
    />
  );
}
