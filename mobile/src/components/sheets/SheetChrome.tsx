/* These replace the library's own parts, whose accessibility labels are not translated. */
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-hero bg-surface" style={style} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-10 rounded-full bg-outline" />
    </View>
  );
}
