import {
  RelayConnectionError,
  type FragmentListener,
  type RelayConnection,
  type RelayTransport,
  type RelayTransportStatus,
} from '@qafila/mobile/src/services/device/relay/RelayTransport';
import {
  createObservable,
  type Observable,
  type Unsubscribe,
  type WritableObservable,
} from '@qafila/mobile/src/utils/createObservable';

import { createFakeRadio, type FakeRadio, type RadioPosition } from './createFakeRadio';

const ATT_HEADER_BYTES = 3;
/** Less than the smallest envelope, and more than one write at MTU 185. */
const BYTES_BEFORE_DROP = 200;

export interface FakeRelayTransport extends RelayTransport {
  status: WritableObservable<RelayTransportStatus>;
  radio: FakeRadio;
  position: WritableObservable<RadioPosition>;
  isSupported: WritableObservable<boolean>;
  isPoweredOn: WritableObservable<boolean>;
}

/** Without a shared `radio`, the phone has no peers. */
export function createFakeRelayTransport(
  deviceId: string,
  isPermitted: Observable<boolean>,
  radio: FakeRadio = createFakeRadio(),
): FakeRelayTransport {
  const status = createObservable<RelayTransportStatus>('starting');
  const peerIds = createObservable<string[]>([]);
  const position = createObservable({ x: 0, y: 0 });
  const isSupported = createObservable(true);
  const isPoweredOn = createObservable(true);

  function getAdapterStatus(): RelayTransportStatus {
    if (!isSupported.getValue()) return 'unsupported';
    if (!isPoweredOn.getValue()) return 'poweredOff';
    return isPermitted.getValue() ? 'active' : 'permissionDenied';
  }

  function isInRange({ x, y }: RadioPosition): boolean {
    return Math.hypot(x - position.getValue().x, y - position.getValue().y) <= radio.rangeMeters.getValue();
  }

  function startTransport(serviceUuid: string, receiveFragment: FragmentListener): Unsubscribe {
    function updatePeripheral(): void {
      status.setValue(getAdapterStatus());
      const advertisement = { serviceUuid, position: position.getValue() };
      radio.setPeripheral(deviceId, status.getValue() === 'active' ? { advertisement, receiveFragment } : null);
    }

    function updatePeerIds(): void {
      const peripherals = status.getValue() === 'active' ? [...radio.peripherals.getValue()] : [];
      const nextPeerIds = peripherals
        .filter(([, { advertisement }]) => advertisement.serviceUuid === serviceUuid)
        .filter(([id, { advertisement }]) => id !== deviceId && isInRange(advertisement.position))
        .map(([id]) => id);
      if (nextPeerIds.join() !== peerIds.getValue().join()) peerIds.setValue(nextPeerIds);
    }

    const subscriptions = [
      ...[isSupported, isPoweredOn, isPermitted, position].map(({ subscribe }) => subscribe(updatePeripheral)),
      ...[radio.peripherals, radio.rangeMeters].map(({ subscribe }) => subscribe(updatePeerIds)),
    ];
    updatePeripheral();

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      radio.setPeripheral(deviceId, null);
      peerIds.setValue([]);
      status.setValue('starting');
    };
  }

  async function openConnection(peerId: string): Promise<RelayConnection> {
    const mtu = radio.mtu.getValue();
    let remainingBytes = Math.random() * 100 < radio.lossPercent.getValue() ? BYTES_BEFORE_DROP : Infinity;
    return {
      mtu,
      async writeFragment(fragment) {
        if (fragment.length > mtu - ATT_HEADER_BYTES) throw new Error(`length=${fragment.length} exceeds mtu=${mtu}`);
        remainingBytes -= fragment.length;
        const peripheral = peerIds.getValue().includes(peerId) && radio.peripherals.getValue().get(peerId);
        if (!peripheral || remainingBytes < 0) throw new RelayConnectionError(`Disconnected from peerId=${peerId}`);
        peripheral.receiveFragment(`central-${deviceId}`, fragment);
      },
    };
  }

  return {
    status,
    peerIds,
    startTransport,
    runWithConnection: (peerId, transfer) => openConnection(peerId).then(transfer),
    radio,
    position,
    isSupported,
    isPoweredOn,
  };
}
