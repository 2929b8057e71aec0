import { getDayCount } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Cover } from '../../../../components';
import type { SectionProps } from '../SectionProps';

/** Appears after the tour's last day, once every transport leg has arrived. */
export function WelcomeHomeCard({ tour, content, clock, now }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const isTravelling = content.legs.some((leg) => Date.parse(leg.arriveAt) > now.getTime());
  if (clock.dayNumber <= getDayCount(tour) || isTravelling) return null;

  return (
    <Card>
      <Cover name="makkahDawn" className="h-32 rounded-input" />
      <AppText role="heading" variant="headline" align="center">
        {t('trip.programme.welcomeHome')}
      </AppText>
      <AppText color="textMuted" align="center">
        {t('trip.programme.farewell')}
      </AppText>
    </Card>
  );
}
