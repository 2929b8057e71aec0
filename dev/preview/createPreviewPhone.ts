import { logInUser } from '@qafila/mobile/src/services/api/auth';
import { createPublicClient } from '@qafila/mobile/src/services/api/httpClient';
import { createNativeAudioPlayer } from '@qafila/mobile/src/services/device/audio/createNativeAudioPlayer';
import type { DeviceServices } from '@qafila/mobile/src/services/device/DeviceServices';
import { NativeDocumentView } from '@qafila/mobile/src/services/device/documentView/NativeDocumentView';
import { createObservable, type Observable } from '@qafila/mobile/src/utils/createObservable';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-asm.js';

import { BrowserDocumentView } from './BrowserDocumentView';
import { createFakeDevice, type FakeDevice } from '../standIns/createFakeDevice';
import { createFakeSqlite } from '../standIns/createFakeSqlite';
import { storeLogin } from '../standIns/storeLogin';
import { TEST_PASSWORD } from '../testLogins';
import { createBroadcastRadio } from './createBroadcastRadio';
import { createBrowserFileServices } from './createBrowserFileServices';
import { loadDeviceStorage } from './loadDeviceStorage';
import { previewOptions } from './previewOptions';

export interface PreviewPhone {
  device: FakeDevice;
  /** The device's stand-ins, with those that only a browser can provide. */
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

export async function createPreviewPhone(): Promise<PreviewPhone> {
  const { deviceId, serverUrl } = previewOptions;
  const storage = await loadDeviceStorage(deviceId);
  const device = createFakeDevice({
    deviceId,
    serverUrl,
    storage,
    sqlite: createFakeSqlite(await initSqlJs(), storage),
    generateUuid: randomUUID,
    radio: createBroadcastRadio(deviceId),
    deviceInfo: { languageCodes: getLocales().flatMap(({ languageCode }) => languageCode ?? []) },
  });
  const services: DeviceServices = {
    ...device.services,
    createAudioPlayer: createNativeAudioPlayer,
    ...createBrowserFileServices(device.services.fileSystem),
    DocumentView: Platform.OS === 'web' ? BrowserDocumentView : NativeDocumentView,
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
