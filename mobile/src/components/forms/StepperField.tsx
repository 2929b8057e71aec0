import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldProps } from '../../hooks/useForm';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface StepperFieldProps extends FieldProps<number> {
  label: string;
  hint: string;
  max: number;
}

/** Picks an integer from 0 to `max`. */
export function StepperField({ label, hint, max, value, onChange }: StepperFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <AppText variant="item">{label}</AppText>
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      </View>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" variant="heading" align="center" className="min-w-9">
        {value}
      </AppText>
      <IconButton
        icon="add"
        variant="tonal"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
