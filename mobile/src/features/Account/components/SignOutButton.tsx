import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useSignOut } from '../hooks/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { confirmSignOut, isSigningOut } = useSignOut();
  return (
    <Button
      variant="outline"
      icon="log-out-outline"
      label={t('account.signOut')}
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
