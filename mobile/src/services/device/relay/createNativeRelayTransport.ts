import { AppState } from 'react-native';
import { BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx';

import { loadBlePeripheral } from '../../../../modules/ble-peripheral';
import { createObservable } from '../../../utils/createObservable';

import { hasBluetoothPermissions, requestBluetoothPermissions } from './bluetoothPermissions';
import { createPeerScanner } from './createPeerScanner';
import { RelayConnectionError, type RelayTransport, type RelayTransportStatus } from './RelayTransport';
import { FRAGMENT_CHARACTERISTIC_UUID, runWithBleConnection } from './runWithBleConnection';

const STATUS_BY_ADAPTER_STATE: Record<Exclude<State, State.PoweredOn>, RelayTransportStatus> = {
  [State.Unknown]: 'starting',
  [State.Resetting]: 'starting',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'poweredOff',
};

/** react-native-ble-plx is the central, which scans and writes; the local module is the peripheral, which receives. */
export function createNativeRelayTransport(reportError: (error: unknown) => void): RelayTransport {
  const status = createObservable<RelayTransportStatus>('starting');
  const peerIds = createObservable<string[]>([]);
  const peripheral = loadBlePeripheral();
  const scanner = createPeerScanner(getManager, peerIds, handleError);
  let manager: BleManager | undefined;
  /** Null while the transport is stopped. */
  let currentServiceUuid: string | null = null;
  let hasRequestedPermissions = false;
  let lastRestart = Promise.resolve();

  /** Lazy, because creating the manager shows the permission prompt on iOS. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  function handleError(error: unknown): void {
    const errorCode = error instanceof BleError ? error.errorCode : null;
    if (errorCode === BleErrorCode.LocationServicesDisabled) return status.setValue('locationOff');
    if (errorCode === BleErrorCode.BluetoothPoweredOff) return status.setValue('poweredOff');
    status.setValue('failed');
    reportError(error);
  }

  async function startRadio(serviceUuid: string): Promise<void> {
    // Once per launch: closing the prompt returns the app to the foreground, which restarts the radio.
    if (!hasRequestedPermissions && AppState.currentState === 'active') {
      hasRequestedPermissions = true;
      await requestBluetoothPermissions();
    }
    const adapterState = await getManager().state();
    if (adapterState !== State.PoweredOn) return status.setValue(STATUS_BY_ADAPTER_STATE[adapterState]);
    if (!(await hasBluetoothPermissions())) return status.setValue('permissionDenied');

    const isAdvertising = await peripheral?.startAdvertising(serviceUuid, FRAGMENT_CHARACTERISTIC_UUID);
    if (!isAdvertising) return status.setValue('unsupported');
    status.setValue('active');
    await scanner.startScan(serviceUuid);
  }

  async function restartRadio(): Promise<void> {
    status.setValue('starting');
    await scanner.stopScan();
    await peripheral?.stopAdvertising();
    if (currentServiceUuid) await startRadio(currentServiceUuid);
  }

  /** Restarts run one at a time, so that a stop never overtakes a start. */
  function enqueueRestart(): void {
    lastRestart = lastRestart.then(restartRadio).catch(handleError);
  }

  return {
    status,
    peerIds,
    startTransport(serviceUuid, onFragment) {
      currentServiceUuid = serviceUuid;
      const subscriptions = [
        peripheral?.addListener('onWrite', ({ centralId, valueBase64 }) => {
          const fragment = Uint8Array.from(atob(valueBase64), (character) => character.charCodeAt(0));
          onFragment(centralId, fragment);
        }),
        getManager().onStateChange(enqueueRestart),
        // The user may have granted the permission in the system settings.
        AppState.addEventListener('change', (appState) => {
          if (appState === 'active' && status.getValue() !== 'active') enqueueRestart();
        }),
      ];
      enqueueRestart();

      return () => {
        subscriptions.forEach((subscription) => subscription?.remove());
        currentServiceUuid = null;
        enqueueRestart();
      };
    },
    async runWithConnection(peerId, transfer) {
      if (!currentServiceUuid) throw new RelayConnectionError('The transport is stopped');
      await runWithBleConnection(getManager(), { peerId, serviceUuid: currentServiceUuid }, transfer);
    },
  };
}
