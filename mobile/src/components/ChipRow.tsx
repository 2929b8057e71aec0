import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** A row of chips that scrolls to the screen's edges. Its parent has the screen gutter. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
