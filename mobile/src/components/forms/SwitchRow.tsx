import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { FieldProps } from '../../hooks/useForm';
import { ListRow, type ListRowProps } from '../ListRow';
import { Touchable } from '../Touchable';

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
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch value={value} disabled={isDisabled} />
          </View>
        }
      />
    </Touchable>
  );
}
