import { Stack } from '../../navigation/Stack';

import { RosterScreen } from './screens/RosterScreen';

export const rosterRoutes = <Stack.Screen name="Roster" component={RosterScreen} />;
