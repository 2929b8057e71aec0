import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Logo } from '../components/Logo';
import { useTheme } from '../theme/ThemeProvider';

export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-1 items-center justify-center gap-6">
      <Logo size={88} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </View>
  );
}
