import { getDayCount, getTourClock, type MemberTour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { RequirementStat } from '../../../Documents/components/staff/RequirementStat';
import { useTourReadiness } from '../../../Documents/hooks/documentQueries';

import { HubStat } from './HubStat';
import { HubStatRow } from './HubStatRow';

export function HubStats({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const { dayNumber } = getTourClock(tour, useCurrentTime());
  const dayCount = getDayCount(tour);
  const travellers = useTourReadiness(tour);

  return (
    <HubStatRow>
      <HubStat value={`${tour.approvedCount}/${tour.quota}`} label={t('manage.hub.seatsTaken')} />
      {travellers.length > 0 && <RequirementStat travellers={travellers} requirement="passport" />}
      {dayNumber < 1 ? (
        <HubStat value={String(1 - dayNumber)} label={t('manage.hub.daysToGo')} />
      ) : (
        <HubStat value={`${Math.min(dayNumber, dayCount)}/${dayCount}`} label={t('manage.hub.tourDay')} />
      )}
    </HubStatRow>
  );
}
