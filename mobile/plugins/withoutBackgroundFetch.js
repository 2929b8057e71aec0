const { withInfoPlist } = require('expo/config-plugins');

/** Removes the `fetch` background mode, which expo-task-manager always adds. The location task does not use it. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (infoPlistConfig) => {
    const { modResults } = infoPlistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return infoPlistConfig;
  });
};
