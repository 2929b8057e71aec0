import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState, ScreenScrollView } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useCacheReset } from '../hooks/useCacheReset';

interface RecoveryScreenProps {
  isRepeatedError: boolean;
  onRestart: () => void;
}

export function RecoveryScreen({ isRepeatedError, onRestart }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const insets = useSafeAreaInsets();
  const resetCache = useCacheReset();

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <ScreenScrollView>
        <EmptyState
          icon="construct"
          tone="warning"
          title={t('account.recovery.title')}
          message={t('account.recovery.message')}
          action={{ label: t('account.recovery.restart'), onPress: onRestart }}
        />
        {isRepeatedError && resetCache && (
          <Button
            variant="outline"
            icon="cloud-download-outline"
            label={t('account.recovery.resetCache')}
            onPress={() => resetCache().then(onRestart, crashReporter.reportError)}
          />
        )}
      </ScreenScrollView>
    </View>
  );
}
