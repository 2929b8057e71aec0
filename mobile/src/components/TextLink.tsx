import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

/** Negative margins give it a 48-point touch target without enlarging its row. */
export function TextLink({ label, onPress }: Action): ReactElement {
  return (
    <Touchable onPress={() => onPress()} className="-mx-2 -my-3 min-h-12 min-w-12 justify-center px-2 py-3">
      <AppText color="primary" weight="semibold">
        {label}
      </AppText>
    </Touchable>
  );
}
