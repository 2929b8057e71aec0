import { Stack } from '../../navigation/Stack';

import { AnnouncementFormScreen } from './screens/AnnouncementFormScreen';
import { DuplicateTourScreen } from './screens/DuplicateTourScreen';
import { HotelFormScreen } from './screens/HotelFormScreen';
import { HotelListScreen } from './screens/HotelListScreen';
import { LegFormScreen } from './screens/LegFormScreen';
import { LegListScreen } from './screens/LegListScreen';
import { ProgrammeItemFormScreen } from './screens/ProgrammeItemFormScreen';
import { TourFormScreen } from './screens/TourFormScreen';
import { TourHubScreen } from './screens/TourHubScreen';

export const manageRoutes = (
  <>
    <Stack.Screen name="TourHub" component={TourHubScreen} />
    <Stack.Screen name="TourForm" component={TourFormScreen} />
    <Stack.Screen name="DuplicateTour" component={DuplicateTourScreen} />
    <Stack.Screen name="HotelList" component={HotelListScreen} />
    <Stack.Screen name="HotelForm" component={HotelFormScreen} />
    <Stack.Screen name="LegList" component={LegListScreen} />
    <Stack.Screen name="LegForm" component={LegFormScreen} />
    <Stack.Screen name="ProgrammeItemForm" component={ProgrammeItemFormScreen} />
    <Stack.Screen name="AnnouncementForm" component={AnnouncementFormScreen} />
  </>
);
