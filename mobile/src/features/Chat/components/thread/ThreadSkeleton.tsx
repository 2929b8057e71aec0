import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../../components';

export function ThreadSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-1 justify-end gap-2.5 pb-4">
        <SkeletonBlock className="h-24 w-4/5 rounded-card" />
        <SkeletonBlock className="h-16 w-3/5 self-end rounded-card" />
        <SkeletonBlock className="h-20 w-2/3 rounded-card" />
        <SkeletonBlock className="h-24 w-4/5 rounded-card" />
        <SkeletonBlock className="h-16 w-1/2 self-end rounded-card" />
      </View>
    </Skeleton>
  );
}
