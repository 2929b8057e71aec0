import { countDaysBetween, getSaudiDate, needsPassport, type TourSummary } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { PassportProgress } from '../../Documents/components/party/PassportProgress';
import { useReadinessQuery } from '../../Documents/hooks/documentQueries';

export function ApprovedRequestDetails({ tour, now }: { tour: TourSummary; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { openTrip } = useTabNavigation();
  const isFinished = tour.status === 'finished';
  const { data: travellers = [] } = useReadinessQuery(tour.id, !isFinished);
  const party = isFinished ? [] : travellers.filter((traveller) => traveller.userId === userId);

  const daysUntilStart = countDaysBetween(getSaudiDate(now), tour.startDate);
  const countdown = daysUntilStart > 0 && (
    <AppText variant="secondary" color="textMuted">
      {t('requests.leavesIn', { count: daysUntilStart })}
    </AppText>
  );

  return (
    <>
      {party.length > 0 ? <PassportProgress travellers={party}>{countdown}</PassportProgress> : countdown}
      <Button
        variant={party.some(needsPassport) ? 'tonal' : 'primary'}
        size="compact"
        icon="today-outline"
        label={t('trip.openTrip')}
        onPress={() => openTrip(tour.id)}
      />
    </>
  );
}
