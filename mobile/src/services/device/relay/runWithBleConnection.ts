import { BleError, type BleManager } from 'react-native-ble-plx';

import { RelayConnectionError, type RelayConnection } from './RelayTransport';

export const FRAGMENT_CHARACTERISTIC_UUID = '6f1d2c84-5b0e-4a37-9c62-d3a8e41b7f90';
/** `requestMTU` applies to Android; iOS negotiates by itself. */
const CONNECTION_OPTIONS = { requestMTU: 517, timeout: 8_000 };

interface BleTarget {
  peerId: string;
  serviceUuid: string;
}

type Transfer = (connection: RelayConnection) => Promise<void>;

async function connectAndTransfer(manager: BleManager, target: BleTarget, transfer: Transfer): Promise<void> {
  const device = await manager.connectToDevice(target.peerId, CONNECTION_OPTIONS);
  try {
    // iOS may still report the default MTU on the device that connectToDevice returns.
    const { mtu } = await device.discoverAllServicesAndCharacteristics();
    await transfer({
      mtu,
      async writeFragment(fragment) {
        const valueBase64 = btoa(String.fromCharCode(...fragment));
        await device.writeCharacteristicWithResponseForService(
          target.serviceUuid,
          FRAGMENT_CHARACTERISTIC_UUID,
          valueBase64,
        );
      },
    });
  } finally {
    await device.cancelConnection();
  }
}

export async function runWithBleConnection(manager: BleManager, target: BleTarget, transfer: Transfer): Promise<void> {
  try {
    await connectAndTransfer(manager, target, transfer);
  } catch (error) {
    if (!(error instanceof BleError)) throw error;
    throw new RelayConnectionError(`Bluetooth transfer failed with errorCode=${error.errorCode}`);
  }
}
