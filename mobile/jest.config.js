const { createJestConfig } = require('./src/test-utils/createJestConfig');

const sharedConfig = createJestConfig('ios');

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  // React Query's garbage-collection timers outlive a test.
  forceExit: true,
  projects: [
    { ...sharedConfig, displayName: 'components', testMatch: ['**/__tests__/*.test.tsx'] },
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/__tests__/*.test.ts'],
      // These tests render nothing, so they load neither the styles nor the UI libraries.
      globalSetup: undefined,
      setupFiles: [],
      setupFilesAfterEnv: ['./src/test-utils/setUpTests.ts'],
    },
  ],
};
