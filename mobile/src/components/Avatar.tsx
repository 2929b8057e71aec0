import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';
import { getInitials } from '../utils/names';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: 'regular' | 'large';
  tone?: Tone;
}

export function Avatar({ name, size = 'regular', tone = 'primary' }: AvatarProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        isLarge ? 'size-16' : 'size-12',
        TONES[tone].className,
      )}
    >
      <AppText variant={isLarge ? 'headline' : 'body'} weight="bold" color={TONES[tone].color} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
