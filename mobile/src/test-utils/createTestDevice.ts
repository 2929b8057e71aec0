import { randomUUID } from 'node:crypto';

import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from '@qafila/dev/fakes/createFakeDevice';
import { createFakeSqlite } from '@qafila/dev/fakes/createFakeSqlite';
import initSqlJs from 'sql.js';

/** Returns a phone with empty storage. Without a `serverUrl` it is offline. */
export async function createTestDevice(options: Partial<FakeDeviceOptions> = {}): Promise<FakeDevice> {
  const device = createFakeDevice({
    deviceId: randomUUID(),
    serverUrl: 'http://127.0.0.1:0',
    storage: new Map(),
    sqlite: createFakeSqlite(await initSqlJs()),
    generateUuid: randomUUID,
    ...options,
  });
  device.isOnline.setValue(options.serverUrl !== undefined);
  return device;
}
