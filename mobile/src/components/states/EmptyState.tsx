import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Cover, type CoverName } from '../Cover';
import { Icon, type IconName } from '../Icon';
import type { Action } from '../TextLink';

interface EmptyStateProps {
  title: string;
  message: string;
  cover?: CoverName;
  /** Shown as a badge on the picture. */
  icon?: IconName;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  title,
  message,
  cover = 'madinahDay',
  icon,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-6">
      <View className="mb-3">
        <View className="rounded-full bg-primary/15 p-1.5">
          <Cover name={cover} className="size-44 rounded-full" />
        </View>
        {icon && (
          <View
            className={clsx(
              'absolute bottom-0 end-0 size-14 items-center justify-center rounded-full border-4 border-background',
              TONES[tone].className,
            )}
          >
            <Icon name={icon} size={24} color={TONES[tone].color} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-4 min-w-56" />}
    </View>
  );
}
