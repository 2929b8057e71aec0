import { createContext } from 'react';

export interface SheetControls {
  closeSheet: () => void;
  /** While true, dismissing the sheet asks first. */
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

export const SheetContext = createContext<SheetControls | null>(null);
