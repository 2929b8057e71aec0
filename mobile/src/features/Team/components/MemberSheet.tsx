import type { AgencyMember } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton, ListGroup, ListRow, Sheet } from '../../../components';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { useFormatters } from '../../../i18n/useFormatters';
import { useRemoveMemberMutation } from '../hooks/teamQueries';

import { ResetCodeButton } from './ResetCodeButton';

export function MemberSheet({ member, onClose }: { member: AgencyMember; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { callPhone, composeEmail } = useExternalLinks();
  const removeMutation = useRemoveMemberMutation(member.id);
  const { fullName, phone, email, role } = member;

  return (
    <Sheet title={fullName} subtitle={t(`common.role.${role}`)} onClose={onClose}>
      <ListGroup>
        {phone && (
          <ListRow
            icon="call"
            title={t('account.profile.phone')}
            subtitle={formatPhone(phone)}
            onPress={() => callPhone(phone)}
          />
        )}
        {email && (
          <ListRow
            icon="mail"
            title={t('account.profile.email')}
            subtitle={email}
            onPress={() => composeEmail(email)}
          />
        )}
      </ListGroup>
      {role !== 'admin' && <ResetCodeButton userId={member.id} fullName={fullName} />}
      <DestructiveButton
        icon="person-remove"
        label={t('team.removal.action')}
        confirmation={{ title: t('team.removal.title', { name: fullName }), message: t('team.removal.message') }}
        isLoading={removeMutation.isPending}
        onConfirm={() => removeMutation.mutate(undefined, onClose)}
      />
    </Sheet>
  );
}
