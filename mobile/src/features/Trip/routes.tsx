import { Stack } from '../../navigation/Stack';

import { AnnouncementsScreen } from './screens/AnnouncementsScreen';
import { ProgrammeScreen } from './screens/ProgrammeScreen';

export const tripRoutes = (
  <>
    <Stack.Screen name="Programme" component={ProgrammeScreen} />
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
  </>
);
