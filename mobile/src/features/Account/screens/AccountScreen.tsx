import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen, ScreenScrollView } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import type { RouteProps } from '../../../navigation/types';
import { useOwnRequestsQuery } from '../../Requests/hooks/requestQueries';
import { MissingPhoneBanner } from '../components/MissingPhoneBanner';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutButton } from '../components/SignOutButton';

export function AccountScreen({ navigation }: RouteProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: requests = [] } = useOwnRequestsQuery();
  const isPilgrim = user.role === 'pilgrim';

  return (
    <Screen title={t('account.title')}>
      <ScreenScrollView>
        <ProfileCard user={user} />
        {!isPilgrim && <MissingPhoneBanner />}
        <ListGroup>
          <ListRow
            icon="document-text"
            title={t('documents.title')}
            subtitle={t('documents.hint')}
            onPress={() => navigation.navigate('Documents')}
          />
          {(isPilgrim || requests.length > 0) && (
            <ListRow icon="paper-plane" title={t('requests.title')} onPress={() => navigation.navigate('MyRequests')} />
          )}
          {user.role === 'admin' && (
            <ListRow
              icon="people"
              title={t('team.title')}
              subtitle={t('team.hint')}
              onPress={() => navigation.navigate('Team')}
            />
          )}
          <ListRow
            icon="settings"
            title={t('account.settings.title')}
            subtitle={t('account.settings.hint')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="person"
            title={t('account.profile.title')}
            subtitle={t('account.profile.hint')}
            onPress={() => navigation.navigate('Profile')}
          />
          <ListRow
            icon="key"
            title={t('account.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          {isPilgrim && (
            <ListRow
              icon="briefcase"
              title={t('account.join.title')}
              subtitle={t('account.join.hint')}
              onPress={() => navigation.navigate('JoinAgency')}
            />
          )}
        </ListGroup>
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}
