import type { User } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, HeroCard } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  return (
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
  );
}
