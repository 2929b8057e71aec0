import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../../components';

export type TimelineState = 'past' | 'next' | 'later';

/** One row's part of the rail, with its dot. */
export function TimelineMarker({ state }: { state: TimelineState }): ReactElement {
  return (
    <View className="w-8 items-center">
      <View className="absolute inset-y-0 w-0.5 bg-divider" />
      <View className="mt-2.5 size-6 items-center justify-center rounded-full bg-background">
        {state === 'past' && <Icon name="checkmark-circle" size={18} color="textMuted" />}
        {state === 'next' && <View className="size-6 rounded-full border-[5px] border-primaryContainer bg-primary" />}
        {state === 'later' && <View className="size-3.5 rounded-full border-2 border-outline" />}
      </View>
    </View>
  );
}
