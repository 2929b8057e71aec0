import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';
import { useAppMutation } from '../../../hooks/useAppMutation';
import { countUnsentMessages } from '../../../services/chat/unsentMessages';

interface SignOutControl {
  /** Asks first, because a chosen sign-out erases the account's local data. */
  confirmSignOut: () => Promise<void>;
  isSigningOut: boolean;
}

export function useSignOut(): SignOutControl {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirm();
  const signOutMutation = useAppMutation({ mutationFn: session.signOut });

  async function confirmSignOut(): Promise<void> {
    const count = countUnsentMessages(session);
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message: count > 0 ? t('chat.unsentWarning', { count }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) signOutMutation.mutate('chosen');
  }

  return { confirmSignOut, isSigningOut: signOutMutation.isPending };
}
