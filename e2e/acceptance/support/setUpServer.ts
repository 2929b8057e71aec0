import { spawnTestServer, type TestServerProcess } from '../../support/spawnTestServer';

/** Gives the test file a real server on an empty database. The returned object is filled in before the first test. */
export function setUpServer(): TestServerProcess {
  const server = {} as TestServerProcess;
  beforeAll(async () => void Object.assign(server, await spawnTestServer()));
  afterAll(() => server.stopServer());
  return server;
}
