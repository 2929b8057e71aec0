import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsStackedLayout } from '../hooks/useIsStackedLayout';
import type { Tone } from '../theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. In a row with `onPress`, it must not be a control. */
  trailing?: ReactNode;
  /** Replaces the chevron, and moves below the subtitle at large text. */
  badge?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  badge,
  onPress,
}: ListRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const rowClasses = clsx('min-h-16 flex-row items-center py-2.5', isStacked ? 'gap-2.5 px-3' : 'gap-3 px-4');
  // At large text, a trailing control leaves no width for the icon.
  const showsIcon = !isStacked || !trailing;
  const content = (
    <>
      {leading ?? (icon && showsIcon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <AppText variant="item" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && badge && <View className="items-start pt-1">{badge}</View>}
      </View>
      {trailing || (!isStacked && badge) || (onPress && <Icon name="chevron-forward" size={20} color="textMuted" />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} className={rowClasses}>
      {content}
    </Touchable>
  ) : (
    <View className={rowClasses}>{content}</View>
  );
}
