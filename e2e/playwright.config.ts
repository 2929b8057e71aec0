import { defineConfig } from '@playwright/test';

import { findChromium } from './browser/support/findChromium';

export default defineConfig({
  globalSetup: './browser/support/exportPreview.ts',
  outputDir: 'output/results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--font-render-hinting=none'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'browser/journeys' },
    { name: 'screenshots', testDir: 'browser/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
});
