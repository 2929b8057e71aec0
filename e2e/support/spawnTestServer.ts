import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { TestApi } from '@qafila/dev/testing';
import { createHttpApi } from '@qafila/dev/testing/createHttpApi';
import type { TestServerOptions } from '@qafila/dev/testing/testServerMain';

export interface TestServerProcess extends TestApi {
  url: string;
  stopServer: () => Promise<void>;
}

/** Starts the real server in a child process, on a database of its own. The working directory is e2e/. */
export async function spawnTestServer(options: TestServerOptions = {}): Promise<TestServerProcess> {
  const child = fork(path.resolve('../dev/testing/testServerMain.ts'), [JSON.stringify(options)], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') throw new Error(`Test server exited with code=${url}`);

  return {
    ...createHttpApi(url),
    url,
    async stopServer() {
      if (child.connected) child.disconnect();
      await exit;
    },
  };
}
