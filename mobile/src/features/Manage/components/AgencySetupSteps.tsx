import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { useCurrentUser } from '../../../context/SessionContext';
import { useAgencyMembersQuery } from '../../Team/hooks/teamQueries';

/** Appears while nobody in the agency can be assigned to a tour, and offers both ways to change that. */
export function AgencySetupSteps(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useCurrentUser();
  const { data: members } = useAgencyMembersQuery();
  if (phone || members?.length !== 1) return null;

  return (
    <>
      <SectionHeader title={t('nextStep.setup.title')} />
      <ListGroup>
        <ListRow
          icon="person-add"
          title={t('team.invitation.title')}
          subtitle={t('nextStep.setup.invitationHint')}
          onPress={() => navigation.navigate('Team')}
        />
        <ListRow
          icon="call"
          title={t('account.missingPhone.action')}
          subtitle={t('nextStep.setup.phoneHint')}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
    </>
  );
}
