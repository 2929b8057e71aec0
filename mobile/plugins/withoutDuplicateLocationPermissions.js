const { withAndroidManifest } = require('expo/config-plugins');

const LOCATION_PERMISSIONS = ['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION'];

/**
 * Removes the `uses-permission-sdk-23` elements in which the Bluetooth library repeats expo-location's permissions.
 * Google Play rejects a bundle that declares one permission with two values of `maxSdkVersion`.
 */
module.exports = function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-permission-sdk-23'] = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    return manifestConfig;
  });
};
