import { getMinutesUntilItem, type ProgrammeItem, type TourClock } from '@qafila/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  items: ProgrammeItem[];
  clock: TourClock;
  nextItem: ProgrammeItem | undefined;
  /** Gives each row an edit button in place of directions. */
  onEdit?: (item: ProgrammeItem) => void;
}

export function Timeline({ items, clock, nextItem, onEdit }: TimelineProps): ReactElement {
  return (
    <View>
      {items.map((item) => (
        <TimelineRow
          key={item.id}
          item={item}
          isNext={item.id === nextItem?.id}
          minutesUntilStart={getMinutesUntilItem(item, clock)}
          onEdit={onEdit}
        />
      ))}
    </View>
  );
}
