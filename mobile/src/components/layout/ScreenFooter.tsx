import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2.5 border-t border-divider bg-surface px-5 pt-3.5"
      style={{ paddingBottom: insets.bottom + 10 }}
    >
      {children}
    </View>
  );
}
