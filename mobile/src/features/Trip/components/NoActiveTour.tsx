import type { MemberTour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListGroup, ListRow, ScreenScrollView } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { useTabNavigation } from '../../../navigation/useTabNavigation';

import { InactiveTourCard } from './InactiveTourCard';

interface NoActiveTourProps {
  /** The user's next tour, or else the last one. */
  inactiveTour: MemberTour | undefined;
  onRefresh: () => Promise<unknown>;
}

export function NoActiveTour({ inactiveTour, onRefresh }: NoActiveTourProps): ReactElement {
  const { t } = useTranslation();
  const { openTours } = useTabNavigation();
  const isPilgrim = useCurrentUser().role === 'pilgrim';
  const toursAction = { label: isPilgrim ? t('tours.browse') : t('manage.openManage'), onPress: openTours };

  if (inactiveTour) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        <InactiveTourCard tour={inactiveTour} />
        <ListGroup>
          <ListRow icon="time" tone="neutral" title={t('trip.empty.title')} subtitle={t('trip.empty.beforeWindow')} />
        </ListGroup>
        <Button variant="text" {...toursAction} />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <EmptyState
        title={t('trip.empty.title')}
        message={isPilgrim ? t('trip.empty.notApproved') : t('trip.empty.beforeWindow')}
        action={toursAction}
      />
    </ScreenScrollView>
  );
}
