import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../components';
import { useTheme } from '../theme/ThemeProvider';
import { SHADOWS } from '../theme/tokens';

/** Five labels share the screen's width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.2;

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-3"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {/* Fades out the content that scrolls behind the bar, so that none shows below it. */}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        className="flex-row rounded-full border border-outline bg-surface p-1.5"
        style={SHADOWS.floating}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={tabBarAccessibilityLabel ?? title}
              aria-selected={isFocused}
              onPress={() => navigation.navigate(route.name, route.params)}
              className={clsx(
                'min-h-14 min-w-[18%] shrink grow items-center justify-center rounded-full px-1.5',
                isFocused ? 'bg-primaryContainer' : 'bg-surface',
              )}
            >
              <View>
                {tabBarIcon?.({ focused: isFocused, color: '', size: 24 })}
                {tabBarBadge !== undefined && (
                  <View className="absolute -top-1.5 start-3.5 w-6 rounded-full bg-heroAlert">
                    <AppText variant="label" weight="bold" color="onHero" align="center" allowFontScaling={false}>
                      {tabBarBadge}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText
                variant="label"
                weight={isFocused ? 'semibold' : 'regular'}
                color={isFocused ? 'primary' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
