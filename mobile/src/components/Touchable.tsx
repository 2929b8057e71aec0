import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION } from '../theme/tokens';

const PRESSED_STYLE: ViewStyle = { opacity: 0.85, transform: [{ scale: MOTION.pressedScale }] };
const REDUCED_MOTION_PRESSED_STYLE: ViewStyle = { opacity: 0.7 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: ViewStyle;
}

/** The base of every control. It tracks the press itself, because NativeWind drops Pressable's function style. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? REDUCED_MOTION_PRESSED_STYLE : PRESSED_STYLE;

  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={{ ...style, ...(isPressed && pressedStyle) }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
