import { countDaysBetween, getSaudiDate, type TourSummary } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '../../../components';
import { useTabNavigation } from '../../../navigation/useTabNavigation';

export function ApprovedRequestDetails({ tour, now }: { tour: TourSummary; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { openTrip } = useTabNavigation();
  const daysUntilStart = countDaysBetween(getSaudiDate(now), tour.startDate);

  return (
    <>
      {daysUntilStart > 0 && <AppText color="textMuted">{t('requests.leavesIn', { count: daysUntilStart })}</AppText>}
      <Button size="compact" icon="today-outline" label={t('trip.openTrip')} onPress={() => openTrip(tour.id)} />
    </>
  );
}
