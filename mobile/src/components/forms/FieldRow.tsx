import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';

/** Lays short fields side by side at equal width, unless large text needs the whole width. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  if (useIsStackedLayout()) return <View className="gap-3.5">{children}</View>;

  return (
    <View className="flex-row gap-2.5">
      {Children.map(children, (child) => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}
