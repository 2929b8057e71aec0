import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';
import { discardMessage, retryMessage } from '../../../services/chat/unsentMessages';

interface FailedMessageControls {
  retrySending: () => void;
  confirmDiscard: () => Promise<void>;
}

export function useFailedMessage(messageId: string): FailedMessageControls {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.discard.title'),
      message: t('chat.discard.message'),
      confirmLabel: t('chat.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) discardMessage(session, messageId);
  }

  return { retrySending: () => retryMessage(session, messageId), confirmDiscard };
}
