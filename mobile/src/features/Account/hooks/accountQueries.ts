import type {
  AccountDeletionInput,
  NotificationKind,
  NotificationPreferences,
  PasswordChangeInput,
  ProfileInput,
  User,
} from '@qafila/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import {
  changePassword,
  fetchCurrentUser,
  fetchNotificationPreferences,
  redeemInvitation,
  updateNotificationPreferences,
  updateProfile,
} from '../../../services/api/account';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { teamKeys } from '../../Team/hooks/teamQueries';
import { tripKeys } from '../../Trip/hooks/tripQueries';

export const accountKeys = {
  currentUser: ['currentUser'],
  notificationPreferences: ['notificationPreferences'],
};

export function useCurrentUserQuery(): UseQueryResult<User> {
  const { http } = useSession();
  return useQuery({ queryKey: accountKeys.currentUser, queryFn: () => fetchCurrentUser(http) });
}

export function useProfileMutation(): AppMutation<ProfileInput, User> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => updateProfile(http, input),
    invalidatedKeys: [accountKeys.currentUser, teamKeys.members],
    getSuccessMessage: () => t('common.saved'),
  });
}

export function usePasswordMutation(): AppMutation<PasswordChangeInput> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => changePassword(http, input),
    getSuccessMessage: () => t('account.password.changed'),
  });
}

export function useDeleteAccountMutation(): AppMutation<AccountDeletionInput> {
  const { t } = useTranslation();
  return useAppMutation({
    mutationFn: useSession().deleteAccount,
    getSuccessMessage: () => t('account.deletion.done'),
  });
}

export function useRedeemInvitationMutation(): AppMutation<string> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (code) => redeemInvitation(http, code),
    invalidatedKeys: [accountKeys.currentUser, tripKeys.memberTours],
    getSuccessMessage: () => t('account.join.done'),
  });
}

export function useNotificationPreferencesQuery(): UseQueryResult<NotificationPreferences> {
  const { http } = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: accountKeys.notificationPreferences,
    queryFn: () => fetchNotificationPreferences(http),
  });
}

export function useNotificationPreferenceMutation(kind: NotificationKind): AppMutation<boolean> {
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (isEnabled) => updateNotificationPreferences(http, { [kind]: isEnabled }),
    invalidatedKeys: [accountKeys.notificationPreferences],
  });
}
