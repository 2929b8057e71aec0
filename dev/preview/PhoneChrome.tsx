import Ionicons from '@expo/vector-icons/Ionicons';
import { FONT_ASSETS } from '@qafila/mobile/src/theme/fontAssets';
import { FONT_FAMILIES } from '@qafila/mobile/src/theme/tokens';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const SAFE_AREA_INSETS = { top: 47, bottom: 22, left: 0, right: 0 };

/**
 * Gives the app a phone's safe-area insets and draws a status bar, so that the preview shows any overlap.
 * preview.css colours the status bar.
 */
export function PhoneChrome({ children }: PropsWithChildren): ReactElement {
  // Chromium does not redraw a text mask when its font arrives.
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  return (
    <View className="flex-1 overflow-hidden">
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>{children}</SafeAreaInsetsContext>
      {areFontsLoaded && (
        <View
          aria-hidden
          id="status-bar"
          className="absolute inset-x-8 top-0 flex-row items-center gap-1.5"
          style={{ height: SAFE_AREA_INSETS.top, pointerEvents: 'none' }}
        >
          <Text className="flex-1 text-base text-transparent" style={{ fontFamily: FONT_FAMILIES.latin.semibold }}>
            {new Date().toTimeString().slice(0, 5)}
          </Text>
          <Ionicons name="cellular" size={16} color="transparent" />
          <Ionicons name="battery-full" size={22} color="transparent" />
        </View>
      )}
    </View>
  );
}
