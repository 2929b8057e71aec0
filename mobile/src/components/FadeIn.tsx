import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '../theme/tokens';

const { enterDurationMs, enterOffset } = MOTION;

/** Fades and lifts its children on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeIn({ style, children }: PropsWithChildren<{ style?: ViewStyle }>): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * enterOffset }],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: enterDurationMs })), [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
