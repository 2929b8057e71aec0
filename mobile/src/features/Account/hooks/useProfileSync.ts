import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useSession } from '../../../context/SessionContext';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { useLocale } from '../../../i18n/useLocale';
import { updateProfile } from '../../../services/api/account';
import { ALL_QUERIES_KEY, refreshQueries } from '../../../services/session/refreshQueries';
import { updateUser } from '../../../store/authSlice';
import { teamKeys } from '../../Team/hooks/teamQueries';

import { accountKeys, useCurrentUserQuery } from './accountQueries';

/** Takes the user's name and role from the server, and gives the server this phone's language for push text. */
export function useProfileSync(): void {
  const { http, reportUnexpectedError } = useSession();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const locale = useLocale();
  const { data: user, dataUpdatedAt } = useCurrentUserQuery();

  // A role decides what every other query returns.
  useServerEvent('team:updated', () => void refreshQueries(queryClient, [ALL_QUERIES_KEY]));

  useEffect(() => {
    if (!user) return;
    dispatch(updateUser(user));
    // A removed admin must not keep the team's contact details in the persisted cache.
    if (user.role !== 'admin') queryClient.removeQueries({ queryKey: teamKeys.members });
  }, [dispatch, queryClient, user]);

  // dataUpdatedAt changes on each reconnection, which repeats an update that failed offline.
  useEffect(() => {
    if (!user || user.locale === locale) return;
    updateProfile(http, { locale })
      .then((updatedUser) => queryClient.setQueryData(accountKeys.currentUser, updatedUser))
      .catch(reportUnexpectedError);
  }, [dataUpdatedAt, http, locale, queryClient, reportUnexpectedError, user]);
}
