import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, SectionHeader } from '../../../components';
import { useTripQuery } from '../../Trip/hooks/tripQueries';

import { PrayerPreview } from './prayers/PrayerPreview';
import { PrayerTimesLink } from './times/PrayerTimesLink';

/** The prayers and prayer times below the counter, for a member of a tour. */
export function TourSections({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tripQuery = useTripQuery(tourId);
  const prayerCount = tripQuery.data?.content.rituals.length ?? 0;
  const showAllAction = {
    label: t('common.allCount', { total: prayerCount }),
    onPress: () => navigation.navigate('PrayerList', { tourId }),
  };

  return (
    <>
      <View>
        <SectionHeader title={t('trip.section.prayers')} action={prayerCount > 0 ? showAllAction : undefined} />
        {tripQuery.data && (
          <AppText variant="secondary" color="textMuted">
            {tripQuery.data.tour.title}
          </AppText>
        )}
      </View>
      <PrayerPreview tripQuery={tripQuery} />
      <PrayerTimesLink trip={tripQuery.data} />
    </>
  );
}
