import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, TextLink } from '../../../components';

/** An invited guide signs up as a pilgrim, so the first screen after sign-up links to the code form. */
export function InvitationCodeLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="secondary" color="textMuted">
        {t('nextStep.invitation.question')}
      </AppText>
      <TextLink label={t('nextStep.invitation.action')} onPress={() => navigation.navigate('JoinAgency')} />
    </View>
  );
}
