import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { FieldProps } from '../../hooks/useForm';

import { PickerField } from './PickerField';

/** `value` is `HH:mm`, or empty. */
export function TimeField({ label, value, error, onChange }: FieldProps<string> & { label: string }): ReactElement {
  const { TimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(time: string): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField label={label} valueText={value} icon="time-outline" error={error} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePicker
          title={label}
          initialTime={value || '09:00'}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
