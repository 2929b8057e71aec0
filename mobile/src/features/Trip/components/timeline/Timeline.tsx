import { getMinutesUntilItem, type ProgrammeItem, type TourClock } from '@qafila/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  items: ProgrammeItem[];
  clock: TourClock;
  nextItem: ProgrammeItem | undefined;
}

export function Timeline({ items, clock, nextItem }: TimelineProps): ReactElement {
  return (
    <View>
      {items.map((item) => (
        <TimelineRow
          key={item.id}
          item={item}
          isNext={item.id === nextItem?.id}
          minutesUntilStart={getMinutesUntilItem(item, clock)}
        />
      ))}
    </View>
  );
}
