import { STAFF_ROLES, type TourStaff } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';

/** The tour hub's link to its staff. */
export function TourStaffRow({ tourId, staff }: { tourId: string; staff: TourStaff[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roleSummaries = STAFF_ROLES.map((role) => {
    const count = staff.filter(({ staffRole }) => staffRole === role).length;
    return count > 0 && t(`team.staff.count.${role}`, { count });
  });

  return (
    <ListRow
      icon="people"
      title={t('trip.section.staff')}
      subtitle={joinDetails(...roleSummaries) || t('trip.staff.empty')}
      onPress={() => navigation.navigate('TourStaff', { tourId })}
    />
  );
}
