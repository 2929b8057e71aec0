import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryBoundary, Screen, SkeletonBlock } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { useRosterQuery } from '../../Roster/hooks/rosterQueries';
import { RecipientList } from '../components/RecipientList';
import { useReceiptSummaryQuery } from '../hooks/receiptQueries';

const skeleton = (
  <ListSkeleton>
    <SkeletonBlock className="h-24 rounded-card" />
  </ListSkeleton>
);

export function SeenByScreen({ route }: RouteProps<'SeenBy'>): ReactElement {
  const { announcement } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useRosterQuery(announcement.tourId), useReceiptSummaryQuery(announcement));

  return (
    <Screen title={t('receipts.title')} subtitle={announcement.title}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {([parties, summary]) => (
          <RecipientList tourId={announcement.tourId} parties={parties} summary={summary} onRefresh={query.refetch} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
