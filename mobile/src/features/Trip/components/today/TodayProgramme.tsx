import { getDayCount, getMinutesUntilItem, getNextProgrammeItem } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, EmptyState, SectionHeader, TextLink } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { mergeDepartures } from '../../mergeDepartures';
import type { SectionProps } from '../SectionProps';
import { Timeline } from '../timeline/Timeline';

/** A started item tells a late pilgrim where the group is. Staff need the space for their shortcuts. */
const STARTED_ITEM_VISIBLE_MINUTES = 90;

export function TodayProgramme({ tour, content, clock }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTourDay } = useFormatters();
  const navigation = useNavigation();
  const [areEarlierItemsShown, setAreEarlierItemsShown] = useState(false);

  const programme = mergeDepartures(t, tour.startDate, content);
  // A departure can precede day 1.
  const firstDay = Math.min(1, programme[0]?.day ?? 1);
  const shownDay = Math.max(firstDay, clock.dayNumber);
  const items = programme.filter(({ day }) => day === shownDay);
  const nextItem = getNextProgrammeItem(programme, clock);
  const visibleMinutes = tour.membership.role === 'pilgrim' ? STARTED_ITEM_VISIBLE_MINUTES : 0;
  const remainingItems = items.filter((item) => getMinutesUntilItem(item, clock) >= -visibleMinutes);
  const shownItems = areEarlierItemsShown ? items : remainingItems;
  const hiddenCount = items.length - shownItems.length;
  if (clock.dayNumber > getDayCount(tour) && !nextItem) return null;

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
      {items.length === 0 && programme.length > 0 && (
        <Banner tone="neutral" icon="sunny" message={t('trip.programme.emptyDay')} />
      )}
      {programme.length === 0 && (
        <EmptyState cover="makkahDawn" title={t('trip.programme.empty')} message={t('trip.notAddedYet')} />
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
