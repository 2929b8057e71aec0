import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { createTabOptions } from '../../../navigation/createTabOptions';

import { useChatTours } from './useChatTours';

/** The badge holds two digits. */
const MAX_BADGE_COUNT = 99;

export function useChatTabOptions(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const count = useChatTours().reduce((total, { unreadCount }) => total + unreadCount, 0);
  const options = createTabOptions(t('chat.title'), 'chatbubbles');
  if (count === 0) return options;
  return {
    ...options,
    tabBarBadge: Math.min(count, MAX_BADGE_COUNT),
    tabBarAccessibilityLabel: `${t('chat.title')}, ${t('chat.unreadCount', { count })}`,
  };
}
