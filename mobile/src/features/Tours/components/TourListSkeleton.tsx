import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../../components';

export function TourListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index} isPadded={false}>
          <SkeletonBlock className="h-36" />
          <View className="gap-3 p-4">
            <SkeletonBlock className="h-5 w-1/2 rounded-full" />
            <SkeletonBlock className="h-4 w-4/5 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
