import { createFakeFileServices } from '@qafila/dev/fakes/createFakeFileServices';
import { createFakeSqlite } from '@qafila/dev/fakes/createFakeSqlite';
import { createFakeKeyValueStorage } from '@qafila/dev/fakes/fakeStorage';
import initSqlJs from 'sql.js';

import { createObservable } from '../utils/createObservable';

/** Returns the services of a session, without the UI that createTestDevice loads. Without `serverUrl` it is offline. */
export async function createTestServices(serverUrl?: string) {
  const storage = new Map<string, string>();
  return {
    ...createFakeFileServices(storage),
    serverUrl: serverUrl ?? 'http://127.0.0.1:0',
    isOnline: createObservable(serverUrl !== undefined),
    secureStorage: createFakeKeyValueStorage(storage, 'secure/'),
    keyValueStorage: createFakeKeyValueStorage(storage, 'async/'),
    sqlite: createFakeSqlite(await initSqlJs()),
    crashReporter: { setUserId: () => undefined, reportError: (error: unknown) => console.error(error) },
  };
}
