import type { ReactElement } from 'react';

import type { FieldProps } from '../../hooks/useForm';
import { ListRow, type ListRowProps } from '../ListRow';
import { Touchable } from '../Touchable';

import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends FieldProps<boolean>, Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isDisabled?: boolean;
}

/** The whole row is the control, which makes a larger target than the switch. */
export function SwitchRow({ title, subtitle, icon, value, isDisabled, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle ?? undefined}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={<SwitchIndicator isOn={value} isDisabled={isDisabled} />}
      />
    </Touchable>
  );
}
