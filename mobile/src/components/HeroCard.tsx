import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

export function HeroCard({ className, children }: PropsWithChildren<{ className?: string }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View className={clsx('overflow-hidden rounded-hero bg-heroEnd', className)}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
