import { Stack } from '../../navigation/Stack';

import { TeamScreen } from './screens/TeamScreen';
import { TourStaffScreen } from './screens/TourStaffScreen';

export const teamRoutes = (
  <>
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="TourStaff" component={TourStaffScreen} />
  </>
);
