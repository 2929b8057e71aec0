import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeAppearance {
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeAppearance & { label: string }): ReactElement {
  const { color, className } = TONES[tone];
  return (
    <View className={clsx('max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1', className)}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="label" weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
