import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExternalLinks } from '../hooks/useExternalLinks';

import { IconButton } from './IconButton';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useExternalLinks();
  return (
    <IconButton icon="call" variant="tonal" label={t('common.callPerson', { name })} onPress={() => callPhone(phone)} />
  );
}
