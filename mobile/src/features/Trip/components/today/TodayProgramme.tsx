import { getDayCount, getMinutesUntilItem, getNextProgrammeItem } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, EmptyState, SectionHeader, TextLink } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { SectionProps } from '../SectionProps';
import { Timeline } from '../timeline/Timeline';

/** A started item tells a late pilgrim where the group is. */
const STARTED_ITEM_VISIBLE_MINUTES = 90;

export function TodayProgramme({ tour, content: { programme }, clock }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatTourDay } = useFormatters();
  const navigation = useNavigation();
  const [areEarlierItemsShown, setAreEarlierItemsShown] = useState(false);

  const shownDay = Math.max(1, clock.dayNumber);
  const hasEnded = clock.dayNumber > getDayCount(tour);
  const items = programme.filter(({ day }) => day === shownDay);
  const nextItem = getNextProgrammeItem(programme, clock);
  const remainingItems = items.filter((item) => getMinutesUntilItem(item, clock) > -STARTED_ITEM_VISIBLE_MINUTES);
  const shownItems = areEarlierItemsShown ? items : remainingItems;
  const hiddenCount = items.length - shownItems.length;

  return (
    <>
      <SectionHeader
        title={shownDay === clock.dayNumber ? t('trip.programme.today') : formatTourDay(tour, shownDay)}
        action={{
          label: t('trip.programme.allDays'),
          onPress: () => navigation.navigate('Programme', { tourId: tour.id }),
        }}
      />
      {shownItems.length > 0 && <Timeline items={shownItems} clock={clock} nextItem={nextItem} />}
      {hiddenCount > 0 && (
        <View className="items-start">
          <TextLink
            label={t('trip.programme.showEarlier', { total: hiddenCount })}
            onPress={() => setAreEarlierItemsShown(true)}
          />
        </View>
      )}
      {items.length === 0 && nextItem && <Banner tone="neutral" icon="sunny" message={t('trip.programme.emptyDay')} />}
      {items.length === 0 && !nextItem && (
        <EmptyState
          cover="makkahDawn"
          title={hasEnded ? t('trip.programme.welcomeHome') : t('trip.programme.empty')}
          message={hasEnded ? t('trip.programme.farewell') : t('trip.notAddedYet')}
        />
      )}
      {nextItem && nextItem.day > shownDay && (
        <>
          <SectionHeader title={t('trip.next')} note={formatTourDay(tour, nextItem.day)} />
          <Timeline items={[nextItem]} clock={clock} nextItem={nextItem} />
        </>
      )}
    </>
  );
}
