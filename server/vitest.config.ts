import { defineConfig } from 'vitest/config';
import { MinimalReporter } from 'vitest/node';

import { WAIT_OPTIONS } from './src/test-utils/waitOptions.ts';

export default defineConfig({
  test: {
    globalSetup: 'src/test-utils/setUpTestRun.ts',
    reporters: [new MinimalReporter()],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: WAIT_OPTIONS },
    maxWorkers: 2,
    isolate: false,
  },
});
