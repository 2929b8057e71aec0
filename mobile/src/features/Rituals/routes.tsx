import { Stack } from '../../navigation/Stack';

import { CountHistoryScreen } from './screens/CountHistoryScreen';
import { PrayerEditorScreen } from './screens/PrayerEditorScreen';
import { PrayerFormScreen } from './screens/PrayerFormScreen';
import { PrayerListScreen } from './screens/PrayerListScreen';
import { PrayerReaderScreen } from './screens/PrayerReaderScreen';
import { PrayerTimesScreen } from './screens/PrayerTimesScreen';

export const ritualsRoutes = (
  <>
    <Stack.Screen name="CountHistory" component={CountHistoryScreen} />
    <Stack.Screen name="PrayerTimes" component={PrayerTimesScreen} />
    <Stack.Screen name="PrayerList" component={PrayerListScreen} />
    <Stack.Screen name="PrayerReader" component={PrayerReaderScreen} />
    <Stack.Screen name="PrayerEditor" component={PrayerEditorScreen} />
    <Stack.Screen name="PrayerForm" component={PrayerFormScreen} />
  </>
);
