import type { User } from '@qafila/domain';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { createSession, type Session } from '../services/session/createSession';
import { signOutUser } from '../store/authSlice';

import { useServices } from './ServicesContext';

export const SessionContext = createContext<Session | null>(null);
const UserContext = createContext<User | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useCurrentUser(): User {
  return useRequiredContext(UserContext, 'SessionProvider');
}

/** Render with `key={user.id}`: the session is created once, for the first `user`. */
export function SessionProvider({ user, children }: PropsWithChildren<{ user: User }>): ReactElement {
  const services = useServices();
  const dispatch = useDispatch();
  const [session] = useState(() => createSession(services, user.id, (reason) => dispatch(signOutUser(reason))));

  useEffect(() => session.realtime.maintainConnection(), [session]);
  useEffect(() => session.outbox.maintainDelivery(), [session]);

  useEffect(() => {
    services.crashReporter.setUserId(session.userId);
    return () => services.crashReporter.setUserId(null);
  }, [services, session]);

  return (
    <SessionContext value={session}>
      <UserContext value={user}>
        <PersistQueryClientProvider client={session.queryClient} persistOptions={session.persistOptions}>
          {children}
        </PersistQueryClientProvider>
      </UserContext>
    </SessionContext>
  );
}
