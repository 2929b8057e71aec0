import { isTextRelayable } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useObservable } from '../../../hooks/useObservable';

/** Goes under a queued message, and says so when Bluetooth cannot carry it. */
export function InternetOnlyNote({ text, hasImage }: { text: string; hasImage: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useObservable(useSession().realtime.status) === 'connected';
  if (isConnected || (!hasImage && isTextRelayable(text))) return null;

  return (
    <AppText variant="label" color="textMuted" className="mt-1 self-end px-1">
      {hasImage ? t('relay.internetOnly.image') : t('relay.internetOnly.longText')}
    </AppText>
  );
}
