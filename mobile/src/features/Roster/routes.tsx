import { RosterScreen } from './screens/RosterScreen';
import { Stack } from '../../navigation/Stack';

export const rosterRoutes = <Stack.Screen name="Roster" component={RosterScreen} />;
