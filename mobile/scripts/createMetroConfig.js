const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Shared by this project and the preview, each of which has its own Tailwind configuration. */
function createMetroConfig(projectDirectory) {
  return withNativeWind(getDefaultConfig(projectDirectory), {
    input: path.join(__dirname, '../src/theme/global.css'),
    configPath: path.join(projectDirectory, 'tailwind.config.ts'),
    // The native default of 14 would make the phone's layout smaller than the design.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
