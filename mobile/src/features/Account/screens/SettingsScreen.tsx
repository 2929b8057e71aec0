import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListGroup, ListRow, Screen, ScreenScrollView, SectionHeader } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import type { RouteProps } from '../../../navigation/types';
import { SharingCard } from '../../Map/components/SharingCard';
import { useIsPushBlocked } from '../../Push/hooks/useIsPushBlocked';
import { RelaySettingsCard } from '../../Relay/components/RelaySettingsCard';
import { AppearanceRow } from '../components/AppearanceRow';
import { LanguageRow } from '../components/LanguageRow';
import { SignOutButton } from '../components/SignOutButton';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const isPushBlocked = useIsPushBlocked();

  return (
    <Screen title={t('account.settings.title')}>
      <ScreenScrollView>
        <ListGroup>
          <LanguageRow />
          <AppearanceRow />
          <ListRow
            icon={isPushBlocked ? 'notifications-off' : 'notifications'}
            tone={isPushBlocked ? 'warning' : 'primary'}
            title={t('account.notifications.title')}
            subtitle={isPushBlocked ? t('account.notifications.blockedHint') : t('account.notifications.hint')}
            onPress={() => navigation.navigate('Notifications')}
          />
        </ListGroup>
        <SectionHeader title={t('account.settings.privacy')} />
        <SharingCard icon="location" />
        <RelaySettingsCard />
        <ListGroup>
          <ListRow
            icon="shield-checkmark"
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="trash"
            tone="error"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <SignOutButton />
        <AppText variant="secondary" color="textMuted" align="center">
          {t('account.settings.version', { version: deviceInfo.appVersion })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
