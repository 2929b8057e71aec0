import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';

/** Appears while the user has no phone number, which a tour's staff need. */
export function MissingPhoneBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useCurrentUser();
  if (phone) return null;

  return (
    <Banner
      tone="warning"
      icon="call"
      message={t('account.missingPhone.message')}
      action={{ label: t('account.missingPhone.action'), onPress: () => navigation.navigate('Profile') }}
    />
  );
}
