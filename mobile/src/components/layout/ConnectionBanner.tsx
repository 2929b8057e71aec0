import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionContext } from '../../context/SessionContext';
import { useObservable } from '../../hooks/useObservable';
import type { ConnectionStatus } from '../../services/api/createRealtimeClient';
import { createObservable } from '../../utils/createObservable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Before sign-in nothing is cached, and each form reports its own failure. */
const SIGNED_OUT_STATUS = createObservable<ConnectionStatus>('connected');

export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useObservable(use(SessionContext)?.realtime.status ?? SIGNED_OUT_STATUS);
  if (status !== 'offline' && status !== 'unreachable') return null;

  return (
    <View
      aria-live="polite"
      className="mx-5 mb-3 flex-row items-center gap-2 rounded-input bg-warningContainer px-3.5 py-2"
    >
      <Icon name="cloud-offline" size={18} color="warning" />
      <AppText variant="secondary" color="warning" className="flex-1">
        {t(`common.connection.${status}`)}
      </AppText>
    </View>
  );
}
