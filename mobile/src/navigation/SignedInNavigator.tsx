import { useIsRestoring } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { accountRoutes } from '../features/Account/routes';
import { chatRoutes } from '../features/Chat/routes';
import { documentsRoutes } from '../features/Documents/routes';
import { helpRoutes } from '../features/Help/routes';
import { manageRoutes } from '../features/Manage/routes';
import { receiptsRoutes } from '../features/Receipts/routes';
import { requestsRoutes } from '../features/Requests/routes';
import { ritualsRoutes } from '../features/Rituals/routes';
import { rollCallRoutes } from '../features/RollCall/routes';
import { rosterRoutes } from '../features/Roster/routes';
import { teamRoutes } from '../features/Team/routes';
import { toursRoutes } from '../features/Tours/routes';
import { useMemberToursQuery } from '../features/Trip/hooks/tripQueries';
import { tripRoutes } from '../features/Trip/routes';

import { LaunchScreen } from './LaunchScreen';
import { NavigationRoot } from './NavigationRoot';
import { SessionTasks } from './SessionTasks';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

const routes = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {accountRoutes}
    {teamRoutes}
    {rosterRoutes}
    {rollCallRoutes}
    {receiptsRoutes}
    {toursRoutes}
    {requestsRoutes}
    {ritualsRoutes}
    {documentsRoutes}
    {tripRoutes}
    {helpRoutes}
    {chatRoutes}
    {manageRoutes}
  </>
);

export function SignedInNavigator(): ReactElement | null {
  const isRestoringCache = useIsRestoring();
  // The first tab depends on the user's tours, which only a new sign-in has to wait for.
  const { isFetched } = useMemberToursQuery();
  if (isRestoringCache) return null;
  if (!isFetched) return <LaunchScreen />;

  return (
    <NavigationRoot routes={routes}>
      <SessionTasks />
    </NavigationRoot>
  );
}
