import { useEffect, useState, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { FakePushGateway } from '../fakes/createFakePushGateway';
import type { DeliveredPush } from '../fakes/DeliveredPush';

import { PanelButton, PanelSection } from './panelControls';

const POLL_INTERVAL_MS = 2000;
const MAX_PUSH_COUNT = 4;

export function PushPanel({ pushGateway }: { pushGateway: FakePushGateway }): ReactElement {
  const [pushes, setPushes] = useState<DeliveredPush[] | null>([]);

  useEffect(() => {
    const timer = setInterval(
      () => pushGateway.fetchDeliveredPushes().then(setPushes, () => setPushes(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [pushGateway]);

  return (
    <PanelSection title="Tap a push">
      {pushes === null && <Text className="text-error">The dev server is unreachable.</Text>}
      {pushes?.length === 0 && (
        <Text className="text-textMuted">None yet. Post an announcement from a tab with ?device=2.</Text>
      )}
      {pushes?.slice(-MAX_PUSH_COUNT).map((push, index) => (
        <PanelButton key={index} label={`${push.title}: ${push.body}`} onPress={() => pushGateway.tapPush(push)} />
      ))}
    </PanelSection>
  );
}
