import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../../components';
import { useSession } from '../../../../context/SessionContext';
import { useObservable } from '../../../../hooks/useObservable';

export function ThreadBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useObservable(useSession().realtime.status);
  if (status !== 'offline' && status !== 'unreachable') return null;

  return (
    <View className="mx-5 mb-2">
      <Banner tone="warning" icon="cloud-offline" message={t(`chat.connection.${status}`)} />
    </View>
  );
}
