const path = require('node:path');

/** Packages that ship ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@noble',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

/** Returns the Jest project configuration that mobile/ and e2e/ share. `platform` is `ios` or `android`. */
function createJestConfig(platform) {
  return {
    displayName: platform,
    preset: path.dirname(require.resolve(`jest-expo/${platform}/jest-preset`)),
    transform: { '\\.[jt]sx?$': [require.resolve('./transformer'), { platform }] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: { '^axios$': require.resolve('axios'), '\\.css$': require.resolve('./emptyModule') },
    globalSetup: require.resolve('./compileStyles'),
    setupFiles: [require.resolve('react-native-gesture-handler/jestSetup'), path.join(__dirname, 'mockLibraries.ts')],
    setupFilesAfterEnv: [path.join(__dirname, 'setUpRendering.ts'), path.join(__dirname, 'setUpTests.ts')],
  };
}

module.exports = { createJestConfig };
