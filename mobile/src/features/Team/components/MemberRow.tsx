import type { AgencyMember } from '@qafila/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

interface MemberRowProps {
  member: AgencyMember;
  trailing?: ReactNode;
  onPress: () => void;
}

export function MemberRow({ member, trailing, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  return (
    <ListRow
      leading={<Avatar name={member.fullName} />}
      title={member.fullName}
      subtitle={joinDetails(
        t(`common.role.${member.role}`),
        member.phone ? formatPhone(member.phone) : t('team.noPhone'),
      )}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
