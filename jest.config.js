const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
];

module.exports = {
  // With an empty cache, the first render also transforms the modules that load lazily.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  // A worker with a heap of this size needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/node_modules/', '<rootDir>/dev/dist/'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    clearMocks: true,
  })),
};
