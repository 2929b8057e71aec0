import { defineConfig } from 'vitest/config';

import { WAIT_OPTIONS } from './src/test-utils/waitOptions.ts';

export default defineConfig({
  test: {
    globalSetup: 'src/test-utils/setUpTestRun.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: WAIT_OPTIONS },
    maxWorkers: 2,
    isolate: false,
  },
});
