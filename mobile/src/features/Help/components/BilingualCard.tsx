import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, DashedLine } from '../../../components';
import { help } from '../../../i18n/locales/help';
import { useLocale } from '../../../i18n/useLocale';

/** A request in Arabic for a stranger to read, with its meaning in the user's language, above the details. */
export function BilingualCard({
  reader,
  children,
}: PropsWithChildren<{ reader: 'passerby' | 'driver' }>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Card isPadded={false}>
      <View className="gap-3 p-5">
        <AppText variant="secondary" color="textMuted">
          {t(`help.${reader}.instruction`)}
        </AppText>
        <AppText variant="headline" direction="rtl" accessibilityLanguage="ar">
          {help.ar[reader].request}
        </AppText>
        {locale !== 'ar' && (
          <AppText variant="item" weight="regular" color="textMuted">
            {t(`help.${reader}.request`)}
          </AppText>
        )}
      </View>
      <DashedLine />
      <View className="gap-4 p-5">{children}</View>
    </Card>
  );
}
