import { test as baseTest, expect } from '@playwright/test';
import { getSaudiDate } from '@qafila/domain';

import { spawnTestServer, type TestServerProcess } from '../../support/spawnTestServer';

import { PREVIEW_DIRECTORY } from './exportPreview';
import { openBrowserPhone, type BrowserPhone } from './openBrowserPhone';

/** Every run shows the same time of day. */
const SAUDI_TIME_OF_DAY = '13:48';

export interface PreviewServer extends TestServerProcess {
  clockOffsetMs: number;
}

async function providePreviewServer(isSeeded: boolean, runTests: (server: PreviewServer) => Promise<void>) {
  const clockOffsetMs = Date.parse(`${getSaudiDate(new Date())}T${SAUDI_TIME_OF_DAY}:00+03:00`) - Date.now();
  const server = await spawnTestServer({ isSeeded, clockOffsetMs, previewDirectory: PREVIEW_DIRECTORY });
  await runTests({ ...server, clockOffsetMs });
  await server.stopServer();
}

interface TestFixtures {
  /** False gives the test an empty database of its own. */
  isSeeded: boolean;
  /** The phone's text size setting; 1.5 is 150%. */
  fontScale: number;
  server: PreviewServer;
  phone: BrowserPhone;
}

/** Tests share a worker's seeded server, so a test that writes creates its own users and draft or started tours. */
export const test = baseTest.extend<TestFixtures, { seededServer: PreviewServer }>({
  isSeeded: [true, { option: true }],
  fontScale: [1, { option: true }],
  seededServer: [({}, provide) => providePreviewServer(true, provide), { scope: 'worker', timeout: 180_000 }],
  server: ({ isSeeded, seededServer }, provide) =>
    isSeeded ? provide(seededServer) : providePreviewServer(false, provide),
  async phone({ page, server, fontScale }, provide) {
    const phone = await openBrowserPhone(page, server, '1', fontScale);
    await provide(phone);
    expect([...new Set(phone.consoleProblems)]).toEqual([]);
  },
});

export { expect };
