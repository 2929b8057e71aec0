import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import type { Tone } from '../theme/tones';

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 px-4 py-2.5';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. In a row with `onPress`, it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <AppText variant="item" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing || (onPress && <Icon name="chevron-forward" size={20} color="textMuted" />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}
