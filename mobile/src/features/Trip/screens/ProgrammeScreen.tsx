import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '../../../navigation/types';
import { ProgrammeList } from '../components/timeline/ProgrammeList';
import { TripScreen } from '../components/TripScreen';

/** Every day of the tour, opened at today. Staff add and edit items here. */
export function ProgrammeScreen({ route }: RouteProps<'Programme'>): ReactElement {
  const { t } = useTranslation();

  return (
    <TripScreen tourId={route.params.tourId} title={t('trip.programme.title')}>
      {(trip) => <ProgrammeList {...trip} />}
    </TripScreen>
  );
}
