import { useObservable } from '@qafila/mobile/src/hooks/useObservable';
import type { ReactElement } from 'react';
import { ScrollView, Text } from 'react-native';

import { PERMISSION_NAMES } from '../fakes/FakeDeviceContext';
import { TEST_LOGINS } from '../testLogins';

import type { PreviewPhone } from './createPreviewPhone';
import { LocationPanel } from './LocationPanel';
import { PanelButton, PanelSection, PanelSwitch } from './panelControls';
import { PushPanel } from './PushPanel';
import { RadioPanel } from './RadioPanel';

export function DevPanel({ phone }: { phone: PreviewPhone }): ReactElement {
  const { device } = phone;
  const lastOpenedUrl = useObservable(device.lastOpenedUrl);
  const airplaneMode = {
    subscribe: device.isOnline.subscribe,
    getValue: () => !device.isOnline.getValue(),
    setValue: (isEnabled: boolean) => device.isOnline.setValue(!isEnabled),
  };

  return (
    <ScrollView contentContainerClassName="gap-3">
      <PanelSection title="Sign in as">
        {Object.values(TEST_LOGINS).map(({ label, email }) => (
          <PanelButton key={email} label={label} onPress={() => phone.signInAs(email)} />
        ))}
      </PanelSection>
      <PanelSection title={`Phone ${device.deviceId}`}>
        <PanelSwitch label="Airplane mode" observable={airplaneMode} />
        {PERMISSION_NAMES.map((name) => (
          <PanelSwitch key={name} label={`Allow ${name}`} observable={device.permissions[name]} />
        ))}
        <PanelButton label="Restart the app" onPress={phone.restartApp} />
        {lastOpenedUrl && <Text className="text-textMuted">Opened {lastOpenedUrl}</Text>}
      </PanelSection>
      <LocationPanel location={device.services.location} />
      <PushPanel pushGateway={device.services.pushGateway} />
      <RadioPanel transport={device.services.relayTransport} />
    </ScrollView>
  );
}
