import { logInUser } from '@qafila/mobile/src/services/api/auth';
import { createPublicClient } from '@qafila/mobile/src/services/api/httpClient';
import { createNativeAudioPlayer } from '@qafila/mobile/src/services/device/audio/createNativeAudioPlayer';
import type { DeviceServices } from '@qafila/mobile/src/services/device/DeviceServices';
import type { Sqlite } from '@qafila/mobile/src/services/device/sqlite/Sqlite';
import { createObservable, type Observable } from '@qafila/mobile/src/utils/createObservable';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import type { FakeRadio } from '../fakes/createFakeRadio';
import type { DeviceStorage } from '../fakes/fakeStorage';
import { storeLogin } from '../fakes/storeLogin';
import { TEST_PASSWORD } from '../testLogins';

import { loadDeviceStorage } from './loadDeviceStorage';
import { previewOptions } from './previewOptions';

/** What differs between a browser and a phone's development client. Each has its own entry point. */
export interface PreviewHost {
  loadSqlite: (storage: DeviceStorage) => Promise<Sqlite>;
  createRadio?: (deviceId: string) => FakeRadio;
  /** Returns the services that replace the fake device's own. */
  createServices: (device: FakeDevice) => Partial<DeviceServices>;
}

export interface PreviewPhone {
  device: FakeDevice;
  /** The device's fakes, with the host's services. */
  services: DeviceServices;
  /** Incremented to restart the app. */
  launchCount: Observable<number>;
  restartApp: () => void;
  signInAs: (identifier: string) => Promise<void>;
}

declare global {
  /** The browser tests control the phone through this. */
  var previewPhone: PreviewPhone;
}

export async function createPreviewPhone(host: PreviewHost): Promise<PreviewPhone> {
  const { deviceId, serverUrl } = previewOptions;
  const storage = await loadDeviceStorage(deviceId);
  const device = createFakeDevice({
    deviceId,
    serverUrl,
    storage,
    sqlite: await host.loadSqlite(storage),
    generateUuid: randomUUID,
    radio: host.createRadio?.(deviceId),
    deviceInfo: { languageCodes: getLocales().flatMap(({ languageCode }) => languageCode ?? []) },
  });
  const services: DeviceServices = {
    ...device.services,
    createAudioPlayer: createNativeAudioPlayer,
    ...host.createServices(device),
  };
  const launchCount = createObservable(0);

  function restartApp(): void {
    launchCount.setValue(launchCount.getValue() + 1);
  }

  async function signInAs(identifier: string): Promise<void> {
    const login = await logInUser(createPublicClient(services), { identifier, password: TEST_PASSWORD, region: null });
    await storeLogin(services, login);
    restartApp();
  }

  globalThis.previewPhone = { device, services, launchCount, restartApp, signInAs };
  return globalThis.previewPhone;
}
