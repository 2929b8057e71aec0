const { createJestConfig } = require('./src/test-utils/createJestConfig');

module.exports = {
  ...createJestConfig('ios'),
  testMatch: ['**/__tests__/*.test.ts?(x)'],
  testTimeout: 60_000,
  maxWorkers: 2,
  // React Query's garbage-collection timers outlive a test.
  forceExit: true,
};
