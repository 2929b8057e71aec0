import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { Icon } from '../components';

type TabIconName = 'today' | 'airplane' | 'briefcase' | 'sync-circle' | 'chatbubbles' | 'map';

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={size} color={focused ? 'primary' : 'textMuted'} />
    ),
  };
}
