import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useSession } from '../../../context/SessionContext';
import { fetchCurrentUser } from '../../../services/api/account';
import { updateUser } from '../../../store/authSlice';

/** Keeps the stored user equal to the server's, whose role or name can change elsewhere. */
export function useProfileSync(): void {
  const { http } = useSession();
  const dispatch = useDispatch();
  const { data: user } = useQuery({ queryKey: ['currentUser'], queryFn: () => fetchCurrentUser(http) });

  useEffect(() => {
    if (user) dispatch(updateUser(user));
  }, [dispatch, user]);
}
