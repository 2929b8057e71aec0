import Ionicons from '@expo/vector-icons/Ionicons';
import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const SAFE_AREA_INSETS = { top: 47, bottom: 22, left: 0, right: 0 };

/** Gives the app a phone's safe-area insets and draws a status bar, so that the preview shows any overlap. */
export function PhoneChrome({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1 overflow-hidden">
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>{children}</SafeAreaInsetsContext>
      <View
        aria-hidden
        className="absolute inset-x-8 top-0 flex-row items-center gap-1.5"
        style={{ height: SAFE_AREA_INSETS.top, mixBlendMode: 'difference', pointerEvents: 'none' }}
      >
        <Text className="flex-1 text-base font-semibold" style={{ color: 'white' }}>
          {new Date().toTimeString().slice(0, 5)}
        </Text>
        <Ionicons name="cellular" size={16} color="white" />
        <Ionicons name="battery-full" size={22} color="white" />
      </View>
    </View>
  );
}
