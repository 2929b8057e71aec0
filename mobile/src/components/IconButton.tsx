import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { BUTTON_VARIANTS, DISABLED_BUTTON, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'surface', isDisabled }: IconButtonProps): ReactElement {
  const appearance = isDisabled ? DISABLED_BUTTON : BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('size-12 items-center justify-center rounded-full border', appearance.className)}
    >
      <Icon name={icon} color={appearance.color} />
    </Touchable>
  );
}
