import { Button, SectionHeader, Sheet } from '@qafila/mobile/src/components';
import { OptionGrid } from '@qafila/mobile/src/components/datePicker/OptionGrid';
import type { Option } from '@qafila/mobile/src/components/sheets/OptionList';
import type { TimePickerProps } from '@qafila/mobile/src/services/device/timePicker/TimePickerProps';
import { useState, type ReactElement } from 'react';

function listOptions(unitName: string, optionCount: number, step: number): Option<string>[] {
  return Array.from({ length: optionCount }, (_, index) => {
    const value = String(index * step).padStart(2, '0');
    return { value, label: value, description: `${unitName} ${value}` };
  });
}

export function FakeTimePicker({ title, initialTime, onSelect, onClose }: TimePickerProps): ReactElement {
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  return (
    <Sheet title={title} subtitle={`${hour}:${minute}`} onClose={onClose}>
      <SectionHeader title="Hour" />
      <OptionGrid columnCount={6} options={listOptions('Hour', 24, 1)} selectedValue={hour} onSelect={setHour} />
      <SectionHeader title="Minute" />
      <OptionGrid columnCount={6} options={listOptions('Minute', 12, 5)} selectedValue={minute} onSelect={setMinute} />
      <Button label="Done" onPress={() => onSelect(`${hour}:${minute}`)} />
    </Sheet>
  );
}
