const { createJestConfig } = require('@qafila/mobile/src/test-utils/createJestConfig');

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  // React Query's garbage-collection timers outlive a test.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    ...createJestConfig(platform),
    testMatch: ['<rootDir>/acceptance/*.test.ts?(x)'],
  })),
};
