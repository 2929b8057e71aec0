import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components';
import type { Trip } from '../../../Trip/hooks/tripQueries';

/** Warns an admin about a tour that pilgrims can join or follow while it has no staff. */
export function MissingStaffBanner({ tour, content }: Trip): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (content.staff.length > 0 || tour.status === 'draft' || tour.status === 'finished') return null;

  return (
    <Banner
      tone="warning"
      icon="people"
      message={t('nextStep.missingStaff.message')}
      action={{
        label: t('nextStep.missingStaff.action'),
        onPress: () => navigation.navigate('TourStaff', { tourId: tour.id }),
      }}
    />
  );
}
