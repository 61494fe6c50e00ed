const locales = require('./locales/native.json');
const { version } = require('./package.json');
const { readBuildEnvironment } = require('./plugins/buildEnvironment');

const APP_IDENTIFIER = 'kr.naranhi.app';
const BACKGROUND_COLOR = '#f3e8ff';
const PRIMARY_COLOR = '#7e22ce';

const { isRelease, apiUrl, buildNumber, mapsKeys, firebaseFiles, hasFirebase } =
  readBuildEnvironment(process.env);
// A phone in any language but Korean shows English.
const permissionTexts = locales.en.ios;

const permissionPlugins = [
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-image-picker',
    {
      cameraPermission: permissionTexts.NSCameraUsageDescription,
      photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
    },
  ],
  [
    'expo-audio',
    {
      microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
      enableBackgroundPlayback: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: PRIMARY_COLOR,
      defaultChannel: 'default',
      mode: isRelease ? 'production' : 'development',
    },
  ],
];

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
  './plugins/withFirebaseConfigure',
];

module.exports = {
  name: 'Naranhi',
  slug: 'naranhi',
  scheme: 'naranhi',
  version,
  locales,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(buildNumber),
    googleServicesFile: firebaseFiles.ios,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: buildNumber,
    googleServicesFile: firebaseFiles.android,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PRIMARY_COLOR },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios },
    ],
    ...permissionPlugins,
    ...(hasFirebase ? firebasePlugins : []),
    './plugins/withBackupExclusion',
    './plugins/withLegacyCameraStorage',
  ],
  extra: {
    apiUrl,
    hasFirebase,
    hasGoogleMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
  },
};
