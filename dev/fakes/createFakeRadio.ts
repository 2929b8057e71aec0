import type { FragmentListener } from '@qafila/mobile/src/services/device/relay/RelayTransport';
import { createObservable, type Observable, type WritableObservable } from '@qafila/mobile/src/utils/createObservable';

/** In metres. */
export interface RadioPosition {
  x: number;
  y: number;
}

export interface Advertisement {
  serviceUuid: string;
  position: RadioPosition;
}

export interface FakePeripheral {
  advertisement: Advertisement;
  receiveFragment: FragmentListener;
}

/** The medium that fake relay transports share. */
export interface FakeRadio {
  mtu: WritableObservable<number>;
  rangeMeters: WritableObservable<number>;
  /** The percentage of connections that drop in the middle of their first envelope. */
  lossPercent: WritableObservable<number>;
  /** By device id. */
  peripherals: Observable<ReadonlyMap<string, FakePeripheral>>;
  /** A null `peripheral` removes the device. */
  setPeripheral: (deviceId: string, peripheral: FakePeripheral | null) => void;
}

export function createFakeRadio({ mtu = 185, rangeMeters = 30, lossPercent = 0 } = {}): FakeRadio {
  const peripherals = createObservable<ReadonlyMap<string, FakePeripheral>>(new Map());
  return {
    mtu: createObservable(mtu),
    rangeMeters: createObservable(rangeMeters),
    lossPercent: createObservable(lossPercent),
    peripherals,
    setPeripheral(deviceId, peripheral) {
      const nextPeripherals = new Map(peripherals.getValue());
      if (peripheral) nextPeripherals.set(deviceId, peripheral);
      else nextPeripherals.delete(deviceId);
      peripherals.setValue(nextPeripherals);
    },
  };
}
