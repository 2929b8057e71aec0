import { getTourClock, type MemberTour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, ScreenScrollView, SectionHeader } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { TourHeading } from '../../Tours/components/TourHeading';

interface NoActiveTourProps {
  upcomingTour: MemberTour | undefined;
  onRefresh: () => Promise<unknown>;
}

export function NoActiveTour({ upcomingTour, onRefresh }: NoActiveTourProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { openTours, openTrip } = useTabNavigation();
  const isPilgrim = useCurrentUser().role === 'pilgrim';

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <EmptyState
        title={t('trip.empty.title')}
        message={isPilgrim && !upcomingTour ? t('trip.empty.notApproved') : t('trip.empty.beforeWindow')}
        action={{ label: isPilgrim ? t('tours.browse') : t('manage.openManage'), onPress: openTours }}
      />
      {upcomingTour && (
        <>
          <SectionHeader title={t('trip.comingUp')} />
          <Card>
            <TourHeading
              tour={upcomingTour}
              detail={t('trip.startsIn', { count: 1 - getTourClock(upcomingTour, now).dayNumber })}
            />
            <Button
              variant="tonal"
              size="compact"
              label={t('trip.openTrip')}
              onPress={() => openTrip(upcomingTour.id)}
            />
          </Card>
        </>
      )}
    </ScreenScrollView>
  );
}
