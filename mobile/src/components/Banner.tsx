import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './TextLink';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
};

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, tone, icon = DEFAULT_ICONS[tone], action }: BannerProps): ReactElement {
  const { color, className } = TONES[tone];
  return (
    <View aria-live="polite" className={clsx('gap-2.5 rounded-input px-3.5 py-2.5', className)}>
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} size={20} color={color} />
        <AppText color={color} className="flex-1">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="surface" size="compact" />}
    </View>
  );
}
