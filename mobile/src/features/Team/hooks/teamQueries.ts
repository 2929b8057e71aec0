import type { Agency, AgencyInput, AgencyMember, AgencyRole, IssuedCode } from '@qafila/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import {
  fetchAgency,
  fetchAgencyMembers,
  issueInvitation,
  issueResetCode,
  removeAgencyMember,
  updateAgency,
} from '../../../services/api/agency';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { tourKeys } from '../../Tours/hooks/tourQueries';
import { tripKeys } from '../../Trip/hooks/tripQueries';

export const teamKeys = {
  agency: ['agency'],
  members: ['agencyMembers'],
};

export function useAgencyQuery(): UseQueryResult<Agency> {
  const { http } = useSession();
  return useQuery({ ...PERSISTED_QUERY, queryKey: teamKeys.agency, queryFn: () => fetchAgency(http) });
}

/** Refetches on each mount, because no event reports a member's new name or phone number. */
export function useAgencyMembersQuery(): UseQueryResult<AgencyMember[]> {
  const { http } = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: teamKeys.members,
    queryFn: () => fetchAgencyMembers(http),
    staleTime: 0,
  });
}

export function useAgencyMutation(): AppMutation<AgencyInput> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => updateAgency(http, input),
    invalidatedKeys: [teamKeys.agency, tripKeys.memberTours, tourKeys.all],
    getSuccessMessage: () => t('common.saved'),
  });
}

export function useRemoveMemberMutation(userId: string): AppMutation {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: () => removeAgencyMember(http, userId),
    invalidatedKeys: [teamKeys.members, tripKeys.allTours],
    getSuccessMessage: () => t('team.removal.done'),
  });
}

export function useInvitationMutation(): AppMutation<AgencyRole, IssuedCode> {
  const { http } = useSession();
  return useAppMutation({ mutationFn: (role) => issueInvitation(http, role) });
}

export function useResetCodeMutation(): AppMutation<string, IssuedCode> {
  const { http } = useSession();
  return useAppMutation({ mutationFn: (userId) => issueResetCode(http, userId) });
}
