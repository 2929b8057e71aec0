import type { ReactElement } from 'react';

import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

/** A single-choice list that closes on selection. A long list gets a search field. */
export function OptionSheet<Value>({ title, onClose, onSelect, ...listProps }: OptionSheetProps<Value>): ReactElement {
  function handleSelect(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
}
