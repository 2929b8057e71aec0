import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

import { AppText } from './AppText';
import { BUTTON_VARIANTS, DISABLED_BUTTON, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `compact` is for buttons inside cards. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const appearance = isDisabled ? DISABLED_BUTTON : BUTTON_VARIANTS[variant];
  const isCompact = size === 'compact';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-hero border py-2',
        isCompact ? 'min-h-12 px-3' : 'min-h-[54px] px-5',
        appearance.className,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[appearance.color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={appearance.color} />}
      <AppText
        variant={isCompact ? 'body' : 'item'}
        weight="semibold"
        color={appearance.color}
        align="center"
        numberOfLines={3}
        className="shrink"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
