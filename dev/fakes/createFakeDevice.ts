import type { DeviceInfo, DeviceServices } from '@qafila/mobile/src/services/device/DeviceServices';
import { createObservable, type Observable } from '@qafila/mobile/src/utils/createObservable';

import { createFakeAudioPlayer } from './createFakeAudioPlayer';
import { createFakeFeedbackServices, type FakeFeedbackServices } from './createFakeFeedbackServices';
import { createFakeFileServices, type FakeFileServices } from './createFakeFileServices';
import { createFakeLocationProvider, type FakeLocationProvider } from './createFakeLocationProvider';
import { createFakePushGateway, type FakePushGateway } from './createFakePushGateway';
import type { FakeRadio } from './createFakeRadio';
import { createFakeRelayTransport, type FakeRelayTransport } from './createFakeRelayTransport';
import { createFakeScannerServices } from './createFakeScannerServices';
import type { FakeTextRecognizer } from './createFakeTextRecognizer';
import type { FakeDeviceContext } from './FakeDeviceContext';
import { FakeDocumentView } from './FakeDocumentView';
import { createFakeKeyValueStorage } from './fakeStorage';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeMapView } from './map/FakeMapView';

export interface FakeDeviceOptions
  extends
    Pick<FakeDeviceContext, 'deviceId' | 'serverUrl' | 'storage'>,
    Pick<DeviceServices, 'sqlite' | 'generateUuid'> {
  deviceInfo?: Partial<DeviceInfo>;
  /** Phones that share a radio reach each other by Bluetooth. */
  radio?: FakeRadio;
}

/** The services that tests and the dev panel control. */
interface ControllableServices
  extends FakeFileServices, FakeFeedbackServices, Pick<FakeDeviceContext, 'isOnline' | 'isInForeground'> {
  location: FakeLocationProvider;
  pushGateway: FakePushGateway;
  relayTransport: FakeRelayTransport;
  textRecognizer: FakeTextRecognizer;
}

export interface FakeDevice extends FakeDeviceContext {
  services: DeviceServices & ControllableServices;
  lastOpenedUrl: Observable<string | null>;
  lastSharedText: Observable<string | null>;
  clipboardText: Observable<string>;
  layoutDirection: Observable<'ltr' | 'rtl'>;
}

export function createFakeDevice({
  deviceId,
  serverUrl,
  storage,
  sqlite,
  generateUuid,
  deviceInfo,
  radio,
}: FakeDeviceOptions): FakeDevice {
  const context: FakeDeviceContext = {
    deviceId,
    serverUrl,
    storage,
    isOnline: createObservable(true),
    isInForeground: createObservable(true),
    permissions: {
      notifications: createObservable(true),
      camera: createObservable(true),
      location: createObservable(true),
      bluetooth: createObservable(true),
    },
  };
  const fileServices = createFakeFileServices(storage);
  const lastOpenedUrl = createObservable<string | null>(null);
  const lastSharedText = createObservable<string | null>(null);
  const clipboardText = createObservable('');
  const layoutDirection = createObservable<'ltr' | 'rtl'>('ltr');

  const services: FakeDevice['services'] = {
    serverUrl,
    sqlite,
    generateUuid,
    // The first byte of a version 4 UUID is random.
    generateRandomBytes: (length) => Uint8Array.from({ length }, () => parseInt(generateUuid().slice(0, 2), 16)),
    relayTransport: createFakeRelayTransport(deviceId, context.permissions.bluetooth, radio),
    deviceInfo: { platform: 'android', languageCodes: ['en'], regionCode: 'TR', appVersion: '1.0.0', ...deviceInfo },
    secureStorage: createFakeKeyValueStorage(storage, 'secure/'),
    keyValueStorage: createFakeKeyValueStorage(storage, 'async/'),
    ...fileServices,
    ...createFakeScannerServices(context, fileServices.fileSystem),
    DocumentView: FakeDocumentView,
    ...createFakeFeedbackServices(),
    createAudioPlayer: createFakeAudioPlayer,
    isOnline: context.isOnline,
    isInForeground: context.isInForeground,
    location: createFakeLocationProvider(context.permissions.location),
    MapView: FakeMapView,
    pushGateway: createFakePushGateway(serverUrl, deviceId, context.permissions.notifications),
    crashReporter: { setUserId: () => undefined, reportError: (error) => console.error(error) },
    copyText: async (text) => clipboardText.setValue(text),
    openUrl: async (url) => lastOpenedUrl.setValue(url),
    shareText: async (text) => lastSharedText.setValue(text),
    openSystemSettings: async () => lastOpenedUrl.setValue('app-settings:'),
    setAppearance: () => undefined,
    setLayoutDirection: async (direction) => layoutDirection.setValue(direction),
    TimePicker: FakeTimePicker,
  };

  return { ...context, lastOpenedUrl, lastSharedText, clipboardText, layoutDirection, services };
}
