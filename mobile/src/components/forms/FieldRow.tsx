import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Lays short fields side by side at equal width. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {Children.map(children, (child) => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}
