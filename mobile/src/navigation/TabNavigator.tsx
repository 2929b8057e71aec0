import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../context/SessionContext';
import { useChatTabOptions } from '../features/Chat/hooks/useChatTabOptions';
import { ChatScreen } from '../features/Chat/screens/ChatScreen';
import { ManageScreen } from '../features/Manage/screens/ManageScreen';
import { useMapTabOptions } from '../features/Map/hooks/useMapTabOptions';
import { MapScreen } from '../features/Map/screens/MapScreen';
import { RitualsScreen } from '../features/Rituals/screens/RitualsScreen';
import { TourListScreen } from '../features/Tours/screens/TourListScreen';
import { useTourSelection } from '../features/Trip/hooks/useTourSelection';
import { MyTripScreen } from '../features/Trip/screens/MyTripScreen';

import { createTabOptions } from './createTabOptions';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const isPilgrim = useCurrentUser().role === 'pilgrim';
  const { tripTour } = useTourSelection();
  const chatTabOptions = useChatTabOptions();
  const mapTabOptions = useMapTabOptions();
  const [initialRouteName] = useState<keyof TabParams>(tripTour ? 'MyTrip' : 'Tours');

  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="MyTrip" component={MyTripScreen} options={createTabOptions(t('trip.title'), 'today')} />
      <Tab.Screen
        name="Tours"
        component={isPilgrim ? TourListScreen : ManageScreen}
        options={
          isPilgrim ? createTabOptions(t('tours.tab'), 'airplane') : createTabOptions(t('manage.title'), 'briefcase')
        }
      />
      <Tab.Screen
        name="Rituals"
        component={RitualsScreen}
        options={createTabOptions(t('rituals.title'), 'sync-circle')}
      />
      <Tab.Screen name="Chat" component={ChatScreen} options={chatTabOptions} />
      <Tab.Screen name="Map" component={MapScreen} options={mapTabOptions} />
    </Tab.Navigator>
  );
}
