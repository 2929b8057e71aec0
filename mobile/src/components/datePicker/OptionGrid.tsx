import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import type { Option } from '../sheets/OptionList';
import { Touchable } from '../Touchable';

interface OptionGridProps {
  options: Option<string>[];
  columnCount: number;
  selectedValue: string;
  onSelect: (value: string) => void;
}

export function OptionGrid({ options, columnCount, selectedValue, onSelect }: OptionGridProps): ReactElement {
  return (
    <View className="flex-row flex-wrap">
      {options.map(({ value, label, description }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={description ?? label}
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          className={clsx(
            'min-h-12 justify-center rounded-full',
            value === selectedValue ? 'bg-primary' : 'bg-surface',
          )}
          style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
        >
          <AppText align="center" weight="semibold" color={value === selectedValue ? 'onPrimary' : 'text'}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
