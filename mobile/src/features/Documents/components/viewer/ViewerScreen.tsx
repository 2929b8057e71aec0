import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../../../components';
import type { ScreenProps } from '../../../../components/layout/Screen';

/** A screen whose content does not scroll, so it ends above the home bar. */
export function ViewerScreen({ children, ...screenProps }: PropsWithChildren<ScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen {...screenProps}>
      <View className="flex-1 border-t border-divider" style={{ paddingBottom: insets.bottom }}>
        {children}
      </View>
    </Screen>
  );
}
