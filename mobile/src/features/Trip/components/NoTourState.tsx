import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryBoundary, ScreenScrollView, type Action, type IconName } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { useMemberToursQuery } from '../hooks/tripQueries';

interface NoTourStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Replaces the button that opens Tours, or Manage for staff. */
  action?: Action;
}

/** The body of a screen that needs a tour and has none. */
export function NoTourState({ action, ...emptyStateProps }: NoTourStateProps): ReactElement {
  const { t } = useTranslation();
  const { openTours } = useTabNavigation();
  const toursQuery = useMemberToursQuery();
  const isPilgrim = useCurrentUser().role === 'pilgrim';
  const toursAction = { label: isPilgrim ? t('tours.browse') : t('manage.openManage'), onPress: openTours };

  return (
    <QueryBoundary query={toursQuery}>
      {() => (
        <ScreenScrollView onRefresh={toursQuery.refetch}>
          <EmptyState {...emptyStateProps} action={action ?? toursAction} />
        </ScreenScrollView>
      )}
    </QueryBoundary>
  );
}
