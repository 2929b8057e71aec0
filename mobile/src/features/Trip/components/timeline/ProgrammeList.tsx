import {
  getDayCount,
  getMinutesUntilItem,
  getNextProgrammeItem,
  getTourClock,
  groupProgrammeByDay,
  type ProgrammeItem,
} from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenList } from '../../../../components';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { Trip } from '../../hooks/tripQueries';

import { ProgrammeDayHeader } from './ProgrammeDayHeader';
import { TimelineRow } from './TimelineRow';

interface ProgrammeListProps extends Trip {
  canEdit: boolean;
  refetch: () => Promise<unknown>;
}

/** Each day's header and each item is a row of its own, so that only the visible items are mounted. */
export function ProgrammeList({ tour, content, canEdit, refetch }: ProgrammeListProps): ReactElement {
  const navigation = useNavigation();
  const { formatTourDay } = useFormatters();
  const clock = getTourClock(tour, useCurrentTime());
  const nextItem = getNextProgrammeItem(content.programme, clock);
  const rows = groupProgrammeByDay(content.programme, getDayCount(tour)).flatMap((day) => [day, ...day.items]);
  const todayIndex = rows.findIndex(({ day }) => day === clock.dayNumber);

  function openForm(day: number, item?: ProgrammeItem): void {
    navigation.navigate('ProgrammeItemForm', { tourId: tour.id, day, item });
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={(row) => ('items' in row ? String(row.day) : row.id)}
      getItemType={(row) => ('items' in row ? 'day' : 'item')}
      ItemSeparatorComponent={null}
      initialScrollIndex={todayIndex > 0 ? todayIndex : undefined}
      onRefresh={refetch}
      renderItem={({ item: row }) =>
        'items' in row ? (
          <ProgrammeDayHeader
            title={formatTourDay(tour, row.day)}
            isToday={row.day === clock.dayNumber}
            isEmpty={row.items.length === 0}
            onAdd={canEdit ? () => openForm(row.day) : undefined}
          />
        ) : (
          <TimelineRow
            item={row}
            isNext={row.id === nextItem?.id}
            minutesUntilStart={getMinutesUntilItem(row, clock)}
            onEdit={canEdit ? () => openForm(row.day, row) : undefined}
          />
        )
      }
    />
  );
}
