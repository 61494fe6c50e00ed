import '@shopify/flash-list/jestSetup';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { queryClient } from '@/services/queryClient';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => require('react-native').View);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

configure({ asyncUtilTimeout: 10_000 });

// Query updates then reach React inside the `act` scope of the event that caused them.
notifyManager.setScheduler(queueMicrotask);

afterEach(async () => {
  await cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
});
