import { useTranslation } from 'react-i18next';

import { useConfirm } from '../context/ConfirmContext';

/** Returns a function that asks whether to leave an edited form. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
