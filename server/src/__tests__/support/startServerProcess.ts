import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { getFileDirectory } from '@qafila/dev/server/fileDirectory';
import { createHttpApi } from '@qafila/dev/testing/createHttpApi';
import { onTestFinished, vi } from 'vitest';

import { createUserClient, setUpTestServer, type TestUser, WAIT_OPTIONS } from '../../test-utils';

const JWT_SECRET = 'process-test-secret-0123456789-0123456789';

/** An in-process server for fixtures and assertions. A server process on its database accepts its tokens. */
export function setUpFixtureServer() {
  return setUpTestServer({ jwtSecret: JWT_SECRET });
}

/** Runs the production entry point on a free port, until the end of the test. Rejects with stderr if it exits first. */
export async function startServerProcess(databaseUrl: string, environment = {}) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: {
      DATABASE_URL: databaseUrl,
      JWT_SECRET,
      FILE_STORAGE_DIRECTORY: getFileDirectory(databaseUrl),
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines: string[] = [];
  const errorLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));
  createInterface(child.stderr).on('line', (line) => errorLines.push(line));

  /** Resolves with the exit code. */
  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  function waitForLog(pattern: RegExp) {
    return vi.waitUntil(async () => {
      const match = logLines.join('\n').match(pattern);
      if (!match && child.exitCode !== null) throw new Error(`exitCode=${await exitCode}: ${errorLines.join('\n')}`);
      return match;
    }, WAIT_OPTIONS);
  }

  onTestFinished(() => stopProcess('SIGKILL'));
  const [, url] = await waitForLog(/Server listening at (http:[^"]+)/);
  const api = createHttpApi(url);

  return {
    ...api,
    url,
    stopProcess,
    waitForLog,
    /** Returns a client with the login of `user` that calls this process. */
    createClient: ({ accessToken, refreshToken, ...user }: TestUser) =>
      createUserClient(api, { user, accessToken, refreshToken }),
  };
}
