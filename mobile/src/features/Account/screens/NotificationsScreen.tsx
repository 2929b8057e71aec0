import { NOTIFICATION_KINDS } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, ListGroup, QueryBoundary, Screen, ScreenScrollView } from '../../../components';
import { useSystemSettingsAction } from '../../../hooks/useSystemSettingsAction';
import { useIsPushBlocked } from '../../Push/hooks/useIsPushBlocked';
import { NotificationSwitch } from '../components/NotificationSwitch';
import { useNotificationPreferencesQuery } from '../hooks/accountQueries';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  const isPushBlocked = useIsPushBlocked();
  const preferencesQuery = useNotificationPreferencesQuery();

  return (
    <Screen title={t('account.notifications.title')}>
      <QueryBoundary query={preferencesQuery}>
        {(preferences) => (
          <ScreenScrollView onRefresh={preferencesQuery.refetch}>
            {isPushBlocked && (
              <Banner
                tone="warning"
                icon="notifications-off"
                message={t('account.notifications.blocked')}
                action={settingsAction}
              />
            )}
            <ListGroup>
              {NOTIFICATION_KINDS.map((kind) => (
                <NotificationSwitch key={kind} kind={kind} isEnabled={preferences[kind]} />
              ))}
            </ListGroup>
            <AppText variant="secondary" color="textMuted" align="center">
              {t('account.notifications.footer')}
            </AppText>
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
