import { useState, type ReactElement } from 'react';

import type { FieldProps } from '../../hooks/useForm';
import type { Option } from '../sheets/OptionList';
import { OptionSheet } from '../sheets/OptionSheet';

import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps<Value> {
  label: string;
  options: Option<Value>[];
}

export function SelectField<Value>({ label, options, value, error, onChange }: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        icon="chevron-down"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
