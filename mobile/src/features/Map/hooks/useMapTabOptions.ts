import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { createTabOptions } from '../../../navigation/createTabOptions';
import { joinDetails } from '../../../utils/joinDetails';
import { useHelpAlerts } from '../../Help/hooks/useHelpAlerts';

/** The badge counts the open help alerts, so that staff see one from any tab. */
export function useMapTabOptions(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const alertCount = useHelpAlerts().receivedAlerts.length;
  const options = createTabOptions(t('map.title'), 'map');
  if (alertCount === 0) return options;
  return {
    ...options,
    tabBarBadge: alertCount,
    tabBarAccessibilityLabel: joinDetails(t('map.title'), t('map.status.needsHelp')),
  };
}
