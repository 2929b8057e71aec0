import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import type { Trip } from '../../../Trip/hooks/tripQueries';

export function PrayersHubRow({ tour, content }: Trip): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = content.rituals.length;
  return (
    <ListRow
      icon="book"
      title={t('trip.section.prayers')}
      subtitle={count > 0 ? t('rituals.prayers.count', { count }) : t('manage.hub.nothingAdded')}
      onPress={() => navigation.navigate('PrayerEditor', { tourId: tour.id })}
    />
  );
}
