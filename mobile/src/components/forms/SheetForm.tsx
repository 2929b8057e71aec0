import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SheetContext } from '../sheets/SheetContext';

import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

/** A form inside a Sheet. It asks before discarding changes, and closes the sheet once saved. */
export function SheetForm({ children, ...submitProps }: PropsWithChildren<SubmitButtonProps>): ReactElement {
  const { closeSheet, setHasUnsavedChanges } = useRequiredContext(SheetContext, 'Sheet');
  const { hasUnsavedChanges, isSaved } = submitProps.form;

  useEffect(() => setHasUnsavedChanges(hasUnsavedChanges), [hasUnsavedChanges, setHasUnsavedChanges]);

  useEffect(() => {
    if (isSaved) closeSheet();
  }, [closeSheet, isSaved]);

  return (
    <>
      {children}
      <SubmitButton {...submitProps} />
    </>
  );
}
