import { getSaudiDate, type CalendarDate } from '@qafila/domain';
import { useState, type ReactElement } from 'react';

import type { FieldProps } from '../../hooks/useForm';
import { useFormatters } from '../../i18n/useFormatters';
import { DatePicker, type DatePickerProps } from '../datePicker/DatePicker';
import { Sheet } from '../sheets/Sheet';

import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps<string>, Pick<DatePickerProps, 'minDate' | 'maxDate' | 'initialView'> {
  label: string;
  /** The month to open while `value` is empty. */
  defaultDate?: CalendarDate;
}

/** `value` is `YYYY-MM-DD`, or empty. */
export function DateField({
  label,
  value,
  error,
  onChange,
  defaultDate,
  minDate,
  maxDate,
  initialView,
}: DateFieldProps): ReactElement {
  const { formatFullDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatFullDate(value)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DatePicker
            selectedDate={value}
            initialDate={value || defaultDate || getSaudiDate(new Date())}
            initialView={initialView}
            minDate={minDate}
            maxDate={maxDate}
            onSelect={handleSelect}
          />
        </Sheet>
      )}
    </>
  );
}
