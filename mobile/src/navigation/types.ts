import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRouteParams } from '../features/Account/routeParams';
import type { AuthRouteParams } from '../features/Auth/routeParams';
import type { ChatRouteParams } from '../features/Chat/routeParams';
import type { DocumentsRouteParams } from '../features/Documents/routeParams';
import type { HelpRouteParams } from '../features/Help/routeParams';
import type { ManageRouteParams } from '../features/Manage/routeParams';
import type { ReceiptsRouteParams } from '../features/Receipts/routeParams';
import type { RequestsRouteParams } from '../features/Requests/routeParams';
import type { RitualsRouteParams } from '../features/Rituals/routeParams';
import type { RollCallRouteParams } from '../features/RollCall/routeParams';
import type { RosterRouteParams } from '../features/Roster/routeParams';
import type { TeamRouteParams } from '../features/Team/routeParams';
import type { ToursRouteParams } from '../features/Tours/routeParams';
import type { TripRouteParams, TripSection } from '../features/Trip/routeParams';

export type TabParams = {
  MyTrip: { section: TripSection } | undefined;
  /** The tour list for pilgrims, and Manage for staff. */
  Tours: undefined;
  Rituals: undefined;
  Chat: undefined;
  /** `userId` selects a member. */
  Map: { userId?: string } | undefined;
};

export type RootStackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthRouteParams &
  AccountRouteParams &
  TeamRouteParams &
  RosterRouteParams &
  RollCallRouteParams &
  ReceiptsRouteParams &
  ToursRouteParams &
  RequestsRouteParams &
  RitualsRouteParams &
  DocumentsRouteParams &
  TripRouteParams &
  ChatRouteParams &
  HelpRouteParams &
  ManageRouteParams;

export type RouteProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
