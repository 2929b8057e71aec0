import type { TourStaff } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Icon, ListGroup, SectionHeader, SkeletonBlock } from '../../../components';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useAgencyMembersQuery } from '../hooks/teamQueries';

import { MemberRow } from './MemberRow';

interface UnassignedMembersProps {
  assignedStaff: TourStaff[];
  /** Receives the member with the defaults of a new assignment. */
  onSelect: (staff: TourStaff) => void;
}

export function UnassignedMembers({ assignedStaff, onSelect }: UnassignedMembersProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: members, error, refetch } = useAgencyMembersQuery();
  if (!members && error) {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(t, error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!members) return <SkeletonBlock className="h-36 rounded-card" />;

  const unassignedMembers = members.filter(({ id }) => !assignedStaff.some(({ userId }) => userId === id));
  if (unassignedMembers.length === 0) return null;

  const staffRole = assignedStaff.some((staff) => staff.staffRole === 'leader') ? 'guide' : 'leader';
  return (
    <>
      <SectionHeader title={t('team.staff.unassigned')} />
      <ListGroup>
        {unassignedMembers.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            trailing={<Icon name="add-circle" size={28} color="primary" />}
            onPress={() =>
              onSelect({
                userId: member.id,
                fullName: member.fullName,
                phone: member.phone,
                staffRole,
                canReviewDocs: false,
              })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
