import { hasTourPermission } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { NoPrayers } from '../../Rituals/components/prayers/NoPrayers';
import { PrayerGroup } from '../../Rituals/components/prayers/PrayerGroup';

import type { SectionProps } from './SectionProps';

/** This section is not virtualised, so a longer list continues on its own screen. */
const MAX_ROW_COUNT = 30;

export function PrayersSection({ tour, content: { rituals } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { tourId: tour.id };

  return (
    <>
      {hasTourPermission(tour.membership, 'editContent') && (
        <Button
          variant="tonal"
          icon="create-outline"
          label={t('rituals.editor.title')}
          onPress={() => navigation.navigate('PrayerEditor', params)}
        />
      )}
      {rituals.length > 0 ? <PrayerGroup rituals={rituals.slice(0, MAX_ROW_COUNT)} /> : <NoPrayers />}
      {rituals.length > MAX_ROW_COUNT && (
        <Button
          variant="outline"
          label={t('common.allCount', { total: rituals.length })}
          onPress={() => navigation.navigate('PrayerList', params)}
        />
      )}
    </>
  );
}
