const { version } = require('./package.json');

const APP_IDENTIFIER = 'kr.naranhi.app';
const BACKGROUND_COLOR = '#f3e8ff';

module.exports = {
  name: '나란히',
  slug: 'naranhi',
  scheme: 'naranhi',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_IDENTIFIER },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#7e22ce' },
  },
  plugins: [
    'expo-dev-client',
    'expo-localization',
    'expo-secure-store',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: '신분증과 의사소견서를 찍어 신청서에 붙일 때 카메라를 써요.',
        photosPermission: '신분증과 의사소견서 사진을 골라 신청서에 붙일 때 사진을 써요.',
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: '목소리 검사를 녹음할 때 마이크를 써요.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-location', { locationWhenInUsePermission: '가까운 센터를 찾을 때 현재 위치를 써요.' }],
  ],
  extra: { apiUrl: process.env.API_URL ?? 'http://127.0.0.1:3000' },
};
