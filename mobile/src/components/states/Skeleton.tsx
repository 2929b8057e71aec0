import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../Card';

/** A placeholder shape; `className` sets its size and radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-divider', className)} />;
}

/** Holds a screen's placeholder shapes, with the screen gutter. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 gap-3.5 overflow-hidden px-5"
    >
      {children}
    </View>
  );
}

/** Placeholder for a list of rows, below optional `children`. */
export function ListSkeleton({ rowCount = 5, children }: PropsWithChildren<{ rowCount?: number }>): ReactElement {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          <SkeletonBlock className="size-12 rounded-tile" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-4 w-1/2 rounded-full" />
            <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
