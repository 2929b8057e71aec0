import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, TextLink } from '../../../../components';
import { useExternalLinks } from '../../../../hooks/useExternalLinks';
import { useAddStarterPrayersMutation } from '../../hooks/prayerMutations';

/** Tanzil's terms of use ask for its name and this link. */
const TANZIL_URL = 'https://tanzil.info';

export function StarterPrayersCard({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const { openLink } = useExternalLinks();
  const starterMutation = useAddStarterPrayersMutation(tourId);

  return (
    <Card className="mt-3.5">
      <AppText role="heading" variant="item">
        {t('rituals.editor.starterTitle')}
      </AppText>
      <AppText color="textMuted">{t('rituals.editor.starterHint')}</AppText>
      <Button
        variant="tonal"
        size="compact"
        icon="library"
        label={t('rituals.editor.addStarter')}
        isLoading={starterMutation.isPending}
        onPress={() => starterMutation.mutate()}
      />
      <View className="items-center pt-1">
        <TextLink label={t('rituals.editor.quranCredit')} onPress={() => openLink(TANZIL_URL)} />
      </View>
    </Card>
  );
}
