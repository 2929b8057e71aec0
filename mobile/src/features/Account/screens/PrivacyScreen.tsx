import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, IconTile, Screen, ScreenScrollView } from '../../../components';
import type { RouteProps } from '../../../navigation/types';

const TOPICS = [
  { name: 'contact', icon: 'person' },
  { name: 'documents', icon: 'id-card' },
  { name: 'location', icon: 'location' },
  { name: 'messages', icon: 'chatbubbles' },
  { name: 'phone', icon: 'phone-portrait' },
  { name: 'services', icon: 'construct' },
] as const;

export function PrivacyScreen({ navigation }: RouteProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      <ScreenScrollView>
        {TOPICS.map(({ name, icon }) => (
          <Card key={name}>
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} />
              <AppText role="heading" variant="item" className="flex-1">
                {t(`privacy.${name}.title`)}
              </AppText>
            </View>
            <AppText color="textMuted">{t(`privacy.${name}.body`)}</AppText>
          </Card>
        ))}
        <Button
          variant="outline"
          icon="trash-outline"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
