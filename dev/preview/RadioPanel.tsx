import { useObservable } from '@qafila/mobile/src/hooks/useObservable';
import type { WritableObservable } from '@qafila/mobile/src/utils/createObservable';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { FakeRelayTransport } from '../fakes/createFakeRelayTransport';

import { PanelSection, PanelSwitch } from './panelControls';

interface NumberOptionsProps {
  label: string;
  options: number[];
  observable: WritableObservable<number>;
}

function NumberOptions({ label, options, observable }: NumberOptionsProps): ReactElement {
  const value = useObservable(observable);
  return (
    <View role="radiogroup" aria-label={label} className="flex-row items-center gap-1">
      <Text className="flex-1 text-text">{label}</Text>
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => observable.setValue(option)}
          className={`rounded-lg px-1.5 py-1 ${option === value ? 'bg-primary' : 'bg-primaryContainer'}`}
        >
          <Text className={option === value ? 'text-onPrimary' : 'text-primary'}>{option}</Text>
        </Pressable>
      ))}
    </View>
  );
}

export function RadioPanel({ transport }: { transport: FakeRelayTransport }): ReactElement {
  const { radio, position } = transport;
  const peerIds = useObservable(transport.peerIds);
  const positionX = {
    subscribe: position.subscribe,
    getValue: () => position.getValue().x,
    setValue: (x: number) => position.setValue({ x, y: 0 }),
  };

  return (
    <PanelSection title="Bluetooth">
      <PanelSwitch label="Supported" observable={transport.isSupported} />
      <PanelSwitch label="Powered on" observable={transport.isPoweredOn} />
      <NumberOptions label="Position (m)" options={[0, 25, 50, 75, 100]} observable={positionX} />
      <NumberOptions label="Range (m)" options={[10, 30, 100]} observable={radio.rangeMeters} />
      <NumberOptions label="MTU" options={[23, 185, 517]} observable={radio.mtu} />
      <NumberOptions label="Loss (%)" options={[0, 20, 50, 100]} observable={radio.lossPercent} />
      <Text className="text-textMuted">Phones in range: {peerIds.join(', ') || 'none'}</Text>
    </PanelSection>
  );
}
