import type { AgencyMember } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, type ListRowProps } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

interface MemberRowProps extends Pick<ListRowProps, 'badge' | 'trailing'> {
  member: AgencyMember;
  onPress: () => void;
}

export function MemberRow({ member, badge, trailing, onPress }: MemberRowProps): ReactElement {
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
      badge={badge}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
