import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Lays buttons side by side, and wraps them when a long label or large text needs the width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (child) => child && <View className="max-w-full grow">{child}</View>)}
    </View>
  );
}
