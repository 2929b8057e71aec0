import { AnnouncementsScreen } from './screens/AnnouncementsScreen';
import { ProgrammeScreen } from './screens/ProgrammeScreen';
import { Stack } from '../../navigation/Stack';

export const tripRoutes = (
  <>
    <Stack.Screen name="Programme" component={ProgrammeScreen} />
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
  </>
);
