import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Speech from 'expo-speech';
import { AppState, Platform } from 'react-native';
import { createLinking } from '@/adapters/linking';
import { createNetwork } from '@/adapters/network';
import { createSecureStore } from '@/adapters/secureStore';
import { createSpeech } from '@/adapters/speech';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('network reports %j as isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('network reads the state again when the app returns to the foreground', () => {
  createNetwork().subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test('network sends no reachability request', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('linking dials only the digits of a phone number', () => {
  createLinking().callPhone('1577-1000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:15771000');
});

test('secureStore keeps items on this device only', () => {
  createSecureStore().setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("speech splits a long text into utterances under Android's limit", async () => {
  const text = '긴 문장입니다. '.repeat(1000);

  await createSpeech().speak(text, { language: 'ko' });

  const utterances = Speech.speak.mock.calls.map(([utterance]) => utterance);
  expect(utterances.join('')).toBe(text);
  expect(Math.max(...utterances.map(({ length }) => length))).toBeLessThan(4000);
});

test('speech names the language in the form that the platform accepts', async () => {
  await createSpeech().speak('안녕하세요', { language: 'ko' });

  expect(Speech.speak.mock.lastCall[1].language).toBe({ ios: 'ko-KR', android: 'ko' }[Platform.OS]);
});

test("speech uses the system's audio session", async () => {
  await createSpeech().speak('안녕하세요', { language: 'ko' });

  expect(Speech.speak.mock.lastCall[1].useApplicationAudioSession).toBe(false);
});
