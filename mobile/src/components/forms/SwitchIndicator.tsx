import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';

const THUMB_ON_OFFSET = 20;
const TOGGLE_DURATION_MS = 160;

/** Draws a switch, at the same size on every platform. The surrounding control carries the role and the state. */
export function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled?: boolean }): ReactElement {
  const onOffset = useTheme().isRtl ? -THUMB_ON_OFFSET : THUMB_ON_OFFSET;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: TOGGLE_DURATION_MS }) }],
  }));

  return (
    <View
      aria-hidden
      className={clsx(
        'w-[52px] flex-row rounded-full p-[3px]',
        isOn ? 'bg-primary' : 'bg-textMuted/60',
        isDisabled ? 'opacity-40' : 'opacity-100',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className={clsx('size-[26px] rounded-full', isOn ? 'bg-onPrimary' : 'bg-surface')} />
      </Animated.View>
    </View>
  );
}
