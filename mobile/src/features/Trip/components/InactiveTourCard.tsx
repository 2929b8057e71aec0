import { getTourClock, type MemberTour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, SectionHeader } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { ApprovedRequestDetails } from '../../Requests/components/ApprovedRequestDetails';
import { TourHeading } from '../../Tours/components/TourHeading';

/** Opens a tour outside its active window. Before departure it shows a pilgrim the passports still to send. */
export function InactiveTourCard({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { openTrip } = useTabNavigation();
  const daysUntilStart = 1 - getTourClock(tour, now).dayNumber;
  const isUpcoming = daysUntilStart > 0;

  return (
    <>
      <SectionHeader title={isUpcoming ? t('trip.comingUp') : t('nextStep.lastTour')} />
      {isUpcoming && tour.membership.role === 'pilgrim' ? (
        <Card>
          <TourHeading tour={tour} />
          <ApprovedRequestDetails tour={tour} now={now} />
        </Card>
      ) : (
        <Card>
          <TourHeading
            tour={tour}
            detail={isUpcoming ? t('trip.startsIn', { count: daysUntilStart }) : t('trip.ended')}
          />
          <Button variant="tonal" size="compact" label={t('trip.openTrip')} onPress={() => openTrip(tour.id)} />
        </Card>
      )}
    </>
  );
}
