import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager } from 'react-native-ble-plx';

import { loadBlePeripheral } from '../../../../../modules/ble-peripheral';
import { createNativeRelayTransport } from '../createNativeRelayTransport';
import { RelayConnectionError } from '../RelayTransport';
import { FRAGMENT_CHARACTERISTIC_UUID } from '../runWithBleConnection';

jest.mock('react-native-ble-plx', () => ({ ...jest.requireActual('react-native-ble-plx'), BleManager: jest.fn() }));
jest.mock('../../../../../modules/ble-peripheral', () => ({ loadBlePeripheral: jest.fn() }));

const SERVICE_UUID = '00000000-0000-4000-8000-000000000001';

let device;
let manager;
let peripheral;
let reportError;

beforeEach(() => {
  jest.useFakeTimers();
  device = {
    discoverAllServicesAndCharacteristics: jest.fn().mockResolvedValue({ mtu: 185 }),
    writeCharacteristicWithResponseForService: jest.fn(),
    cancelConnection: jest.fn(),
  };
  manager = {
    state: jest.fn().mockResolvedValue('PoweredOn'),
    onStateChange: jest.fn(() => ({ remove: jest.fn() })),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn().mockResolvedValue(device),
  };
  peripheral = {
    startAdvertising: jest.fn().mockResolvedValue(true),
    stopAdvertising: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  reportError = jest.fn();
  BleManager.mockReset().mockImplementation(() => manager);
  loadBlePeripheral.mockReturnValue(peripheral);
  AppState.currentState = 'active';
  AppState.addEventListener = jest.fn(() => ({ remove: jest.fn() }));
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const emitScanResult = (error, scannedDevice) => manager.startDeviceScan.mock.lastCall[2](error, scannedDevice);
const createBleError = (errorCode) => new BleError({ errorCode }, { [errorCode]: 'Bluetooth error' });

async function startTransport(onFragment = jest.fn()) {
  const transport = createNativeRelayTransport(reportError);
  const stopTransport = transport.startTransport(SERVICE_UUID, onFragment);
  await flushPromises();
  return { ...transport, stopTransport };
}

it('creates no BleManager before it is started', () => {
  createNativeRelayTransport(reportError);

  expect(BleManager).not.toHaveBeenCalled();
});

it("advertises and scans for the tour's service", async () => {
  const { status } = await startTransport();

  expect(status.getValue()).toBe('active');
  expect(peripheral.startAdvertising).toHaveBeenCalledWith(SERVICE_UUID, FRAGMENT_CHARACTERISTIC_UUID);
  expect(manager.startDeviceScan.mock.lastCall[0]).toEqual([SERVICE_UUID]);
});

it('stops advertising and scanning', async () => {
  const { stopTransport } = await startTransport();
  jest.clearAllMocks();

  stopTransport();
  await flushPromises();

  expect(peripheral.stopAdvertising).toHaveBeenCalled();
  expect(manager.stopDeviceScan).toHaveBeenCalled();
  expect(peripheral.startAdvertising).not.toHaveBeenCalled();
});

describe('status', () => {
  it.each([
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
  ])('maps the adapter state %s to %s', async (adapterState, expectedStatus) => {
    const { status } = await startTransport();

    manager.state.mockResolvedValue(adapterState);
    manager.onStateChange.mock.lastCall[0](adapterState);
    await flushPromises();

    expect(status.getValue()).toBe(expectedStatus);
  });

  it('is unsupported when the hardware cannot advertise', async () => {
    peripheral.startAdvertising.mockResolvedValue(false);

    expect((await startTransport()).status.getValue()).toBe('unsupported');
  });

  it('is failed, with a report, when advertising rejects', async () => {
    peripheral.startAdvertising.mockRejectedValue(new Error('errorCode=4'));

    expect((await startTransport()).status.getValue()).toBe('failed');
    expect(reportError).toHaveBeenCalledTimes(1);
  });

  it('is locationOff when the scan needs location services', async () => {
    const { status } = await startTransport();

    emitScanResult(createBleError(BleErrorCode.LocationServicesDisabled), null);

    expect(status.getValue()).toBe('locationOff');
  });
});

it.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
])('on Android API level %i asks once for %j', async (apiLevel, names) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  const { status } = await startTransport();

  AppState.addEventListener.mock.lastCall[1]('active');
  await flushPromises();

  expect(requestMultiple.mock.calls).toEqual([[names.map((name) => `android.permission.${name}`)]]);
  expect(status.getValue()).toBe('permissionDenied');
});

it('lists a peer until 30 seconds after its last advertisement', async () => {
  const { peerIds } = await startTransport();
  emitScanResult(null, { id: 'first' });
  emitScanResult(null, { id: 'second' });

  jest.advanceTimersByTime(20_000);
  emitScanResult(null, { id: 'second' });
  jest.advanceTimersByTime(20_000);

  expect(peerIds.getValue()).toEqual(['second']);
});

describe('fragments', () => {
  const FRAGMENT = Uint8Array.of(3, 0, 255);
  const writeFragment = (connection) => connection.writeFragment(FRAGMENT);

  it('decodes a received write', async () => {
    const onFragment = jest.fn();
    await startTransport(onFragment);

    peripheral.addListener.mock.lastCall[1]({ centralId: 'central', valueBase64: 'AwD/' });

    expect(onFragment).toHaveBeenCalledWith('central', FRAGMENT);
  });

  it('writes with a response', async () => {
    const { runWithConnection } = await startTransport();

    await runWithConnection('peer', writeFragment);

    const expectedCall = [SERVICE_UUID, FRAGMENT_CHARACTERISTIC_UUID, 'AwD/'];
    expect(device.writeCharacteristicWithResponseForService.mock.calls).toEqual([expectedCall]);
  });

  it('disconnects and rejects with a RelayConnectionError when a write fails', async () => {
    device.writeCharacteristicWithResponseForService.mockRejectedValue(createBleError(BleErrorCode.DeviceDisconnected));
    const { runWithConnection } = await startTransport();

    await expect(runWithConnection('peer', writeFragment)).rejects.toBeInstanceOf(RelayConnectionError);
    expect(device.cancelConnection).toHaveBeenCalled();
  });
});
