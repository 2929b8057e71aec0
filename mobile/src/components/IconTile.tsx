import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../theme/tones';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View className={clsx('size-11 items-center justify-center rounded-tile', TONES[tone].className)}>
      <Icon name={icon} color={TONES[tone].color} />
    </View>
  );
}
