import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** True for a chip that opens a list of options; otherwise it is one option of its row. */
  hasMenu?: boolean;
}

export function Chip({ label, isSelected, onPress, icon, hasMenu }: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 max-w-72 flex-row items-center justify-center gap-1.5 rounded-full border px-4',
        isSelected ? 'border-primaryContainer bg-primaryContainer' : 'border-outline bg-surface',
      )}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText color={color} weight={isSelected ? 'semibold' : 'regular'} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
    </Touchable>
  );
}
