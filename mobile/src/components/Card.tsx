import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '../theme/tokens';

import { Touchable } from './Touchable';

interface CardProps {
  /** False lets the content reach the card's edges. */
  isPadded?: boolean;
  onPress?: () => void;
  className?: string;
}

export function Card({ isPadded = true, onPress, className, children }: PropsWithChildren<CardProps>): ReactElement {
  const classes = clsx(
    'overflow-hidden rounded-card border border-divider bg-surface',
    isPadded && 'gap-3 p-4',
    className,
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={classes} style={SHADOWS.card}>
      {children}
    </Touchable>
  ) : (
    <View className={classes} style={SHADOWS.card}>
      {children}
    </View>
  );
}
