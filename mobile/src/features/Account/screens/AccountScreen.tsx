import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, Button, HeroCard, ListGroup, ListRow, Screen, ScreenScrollView } from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import { useCurrentUser, useSession } from '../../../context/SessionContext';
import { useAppMutation } from '../../../hooks/useAppMutation';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RouteProps } from '../../../navigation/types';

export function AccountScreen({ navigation }: RouteProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const user = useCurrentUser();
  const requestConfirmation = useConfirm();
  const signOutMutation = useAppMutation({ mutationFn: useSession().signOut });

  async function handleSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) signOutMutation.mutate('chosen');
  }

  return (
    <Screen title={t('account.title')}>
      <ScreenScrollView>
        <HeroCard className="flex-row items-center gap-4 p-5">
          <Avatar name={user.fullName} size="large" />
          <View className="flex-1">
            <AppText variant="heading" color="onHero">
              {user.fullName}
            </AppText>
            <AppText weight="semibold" color="onHeroAccent">
              {t(`common.role.${user.role}`)}
            </AppText>
            <AppText variant="secondary" color="onHero">
              {user.phone ? formatPhone(user.phone) : user.email}
            </AppText>
          </View>
        </HeroCard>
        <ListGroup>
          <ListRow icon="paper-plane" title={t('requests.title')} onPress={() => navigation.navigate('MyRequests')} />
        </ListGroup>
        <Button
          variant="outline"
          icon="log-out-outline"
          label={t('account.signOut')}
          isLoading={signOutMutation.isPending}
          onPress={handleSignOut}
        />
      </ScreenScrollView>
    </Screen>
  );
}
