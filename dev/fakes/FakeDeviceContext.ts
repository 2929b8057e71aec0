import type { WritableObservable } from '@qafila/mobile/src/utils/createObservable';

import type { DeviceStorage } from './fakeStorage';

export const PERMISSION_NAMES = ['notifications', 'camera', 'location', 'bluetooth'] as const;

/** The state of one fake phone, which its fakes share and which tests and the dev panel change. */
export interface FakeDeviceContext {
  deviceId: string;
  serverUrl: string;
  storage: DeviceStorage;
  isOnline: WritableObservable<boolean>;
  isInForeground: WritableObservable<boolean>;
  /** True where the user grants the permission. */
  permissions: Record<(typeof PERMISSION_NAMES)[number], WritableObservable<boolean>>;
}
