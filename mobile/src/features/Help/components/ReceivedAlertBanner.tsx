import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTabNavigation } from '../../../navigation/useTabNavigation';
import { joinDetails } from '../../../utils/joinDetails';
import type { TrackedHelpAlert } from '../trackHelpAlerts';

import { AlertResponse } from './AlertResponse';

export function ReceivedAlertBanner({ alert, now }: { alert: TrackedHelpAlert; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { openMap } = useTabNavigation();
  const { tourId, requesterId, senderName, at } = alert.raise;

  return (
    <View aria-live="assertive" className="gap-3 rounded-card bg-errorContainer p-4">
      <Touchable onPress={() => openMap(tourId, requesterId)} className="min-h-12 flex-row items-center gap-3">
        <View className="size-12 items-center justify-center rounded-full bg-heroAlert">
          <Icon name="help-buoy" size={26} color="onHero" />
        </View>
        <View className="flex-1">
          <AppText variant="item" weight="bold" color="error">
            {t('help.needsHelp', { name: senderName })}
          </AppText>
          <AppText variant="secondary">{joinDetails(formatTimeAgo(at, now), t('help.showOnMap'))}</AppText>
        </View>
        <Icon name="chevron-forward" size={20} color="error" />
      </Touchable>
      <AlertResponse alert={alert} />
    </View>
  );
}
