import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Speech from 'expo-speech';
import { createLinking } from '@/adapters/linking';
import { createNetwork } from '@/adapters/network';
import { createSecureStore } from '@/adapters/secureStore';
import { createSpeech } from '@/adapters/speech';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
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
