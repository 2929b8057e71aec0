import type { ReactElement } from 'react';

import { SessionProvider } from '../context/SessionContext';
import { authRoutes } from '../features/Auth/routes';
import { useAppSelector } from '../store/hooks';

import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator(): ReactElement {
  const user = useAppSelector((state) => state.auth.user);
  if (!user) return <NavigationRoot routes={authRoutes} />;

  return (
    <SessionProvider key={user.id} user={user}>
      <SignedInNavigator />
    </SessionProvider>
  );
}
