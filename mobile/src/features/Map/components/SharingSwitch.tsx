import type { MemberTour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow, type IconName } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { joinDetails } from '../../../utils/joinDetails';
import { useTourContentQuery } from '../../Trip/hooks/tripQueries';
import { useSharingMutation, useSharingState } from '../hooks/sharingQueries';
import { useMapTour } from '../hooks/useMapTour';

interface TourSharingSwitchProps {
  tour: MemberTour;
  isSelectedTour: boolean;
  isSharing: boolean;
  icon?: IconName;
}

function TourSharingSwitch({ tour, isSelectedTour, isSharing, icon }: TourSharingSwitchProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const assignedStaff = useTourContentQuery(tour.id).data?.staff;
  const isAssigned =
    assignedStaff?.some(({ userId }) => userId === session.userId) ?? tour.membership.role !== 'pilgrim';
  const audience = isAssigned ? t('map.sharing.everyoneSees') : t('map.sharing.staffSees');

  const sharingMutation = useSharingMutation({
    tour,
    notification: { title: t('map.sharing.notification'), body: audience },
  });

  return (
    <SwitchRow
      icon={icon}
      title={t('map.sharing.title')}
      subtitle={joinDetails(!isSelectedTour && tour.title, audience)}
      value={isSharing}
      onChange={sharingMutation.mutate}
    />
  );
}

/** Sharing has one tour at a time. While it is on, the switch controls that tour, whichever one is selected. */
export function SharingSwitch({ icon }: { icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const mapTour = useMapTour();
  const state = useSharingState();
  const tour = state?.tour ?? mapTour;

  if (!tour)
    return (
      <ListRow icon={icon} tone="neutral" title={t('map.sharing.title')} subtitle={t('map.sharing.unavailable')} />
    );
  return (
    <TourSharingSwitch tour={tour} isSelectedTour={tour.id === mapTour?.id} isSharing={state !== null} icon={icon} />
  );
}
