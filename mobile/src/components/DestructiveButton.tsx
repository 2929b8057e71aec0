import type { ReactElement } from 'react';

import { useConfirm } from '../context/ConfirmContext';

import { Button } from './Button';
import type { ConfirmOptions } from './ConfirmDialog';
import type { IconName } from './Icon';

interface DestructiveButtonProps {
  label: string;
  icon: IconName;
  confirmation: Pick<ConfirmOptions, 'title' | 'message'>;
  isLoading: boolean;
  onConfirm: () => void;
}

/** A button that asks before it acts. */
export function DestructiveButton({
  label,
  icon,
  confirmation,
  isLoading,
  onConfirm,
}: DestructiveButtonProps): ReactElement {
  const requestConfirmation = useConfirm();

  async function handlePress(): Promise<void> {
    if (await requestConfirmation({ ...confirmation, confirmLabel: label, isDestructive: true })) onConfirm();
  }

  return <Button variant="danger" icon={icon} label={label} isLoading={isLoading} onPress={handlePress} />;
}
