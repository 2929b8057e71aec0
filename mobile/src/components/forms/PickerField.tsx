import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

import { FieldFrame } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  /** Empty while nothing is chosen. */
  valueText: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
}

/** A field that opens a picker. */
export function PickerField({ label, valueText, icon, error, onPress }: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const displayText = valueText || t('common.choose');
  return (
    <FieldFrame error={error}>
      <Touchable
        aria-label={`${label}, ${displayText}`}
        accessibilityHint={error}
        onPress={onPress}
        className="min-h-14 flex-1 flex-row items-center gap-1 py-1.5 pe-3 ps-3.5"
      >
        <View className="flex-1">
          <AppText variant="label" color={error ? 'error' : 'textMuted'}>
            {label}
          </AppText>
          <AppText variant="item" weight="regular" color={valueText ? 'text' : 'textMuted'}>
            {displayText}
          </AppText>
        </View>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}
