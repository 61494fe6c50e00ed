const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** expo-image-picker's camera needs this permission up to Android 9 (API 28), and not later. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permissions = modConfig.modResults.manifest['uses-permission'];
    const permission = permissions.find(({ $ }) => $['android:name'] === PERMISSION_NAME);
    permission.$['android:maxSdkVersion'] = '28';
    return modConfig;
  });
};
