import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner, Card, SwitchRow } from '../../../components';
import { useSystemSettingsAction } from '../../../hooks/useSystemSettingsAction';
import { updateSettings } from '../../../store/settingsSlice';
import type { Tone } from '../../../theme/tones';
import { getRelayStatusText } from '../getRelayStatusText';
import { useRelayStatus, type RelayStatus } from '../hooks/useRelayStatus';

const STATUS_TONES: Record<RelayStatus, Tone> = {
  active: 'success',
  starting: 'neutral',
  disabled: 'neutral',
  noActiveTour: 'neutral',
  unsupported: 'neutral',
  missingKeys: 'warning',
  poweredOff: 'warning',
  permissionDenied: 'warning',
  locationOff: 'warning',
  failed: 'error',
};

export function RelaySettingsCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settingsAction = useSystemSettingsAction();
  const { status, peerCount } = useRelayStatus();

  return (
    <Card isPadded={false}>
      <SwitchRow
        icon="bluetooth"
        title={t('relay.title')}
        subtitle={t('relay.description')}
        value={status !== 'disabled' && status !== 'unsupported'}
        isDisabled={status === 'unsupported'}
        onChange={(isRelayEnabled) => dispatch(updateSettings({ isRelayEnabled }))}
      />
      <View className="px-4 pb-4">
        <Banner
          tone={STATUS_TONES[status]}
          message={getRelayStatusText(t, status, peerCount)}
          action={status === 'permissionDenied' ? settingsAction : undefined}
        />
      </View>
    </Card>
  );
}
