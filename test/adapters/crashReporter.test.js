import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { createCrashReporter } from '@/adapters/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const STACK_FRAME = '    at saveCard (address at index.android.bundle:1:2345)';

function buildSensitiveError() {
  const message = 'GET /addresses?query=효자동 failed\n    at 김순자 400315-2999916';
  return Object.assign(new TypeError(message), {
    code: 'ERR_BAD_REQUEST',
    stack: `TypeError: ${message}\n${STACK_FRAME}`,
    config: { data: '{"name":"김순자"}' },
  });
}

function expectRedactedError({ message, stack, ...otherProperties }) {
  expect({ message, stack, otherProperties }).toEqual({
    message: 'TypeError ERR_BAD_REQUEST',
    stack: `TypeError ERR_BAD_REQUEST\n${STACK_FRAME}`,
    otherProperties: {},
  });
}

beforeEach(() => {
  Constants.expoConfig.extra.hasFirebase = true;
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
});

test('reports only the name, the code and the stack frames of an error', () => {
  createCrashReporter().reportError(buildSensitiveError());

  expectRedactedError(recordError.mock.lastCall[1]);
});

test("redacts an uncaught error before Crashlytics' handler receives it", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.reportFatalError(buildSensitiveError());

  const [error, isFatal] = crashlyticsHandler.mock.lastCall;
  expectRedactedError(error);
  expect(isFatal).toBe(true);
});

test('reports an unhandled rejection', () => {
  createCrashReporter();
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, buildSensitiveError());

  expectRedactedError(recordError.mock.lastCall[1]);
});

test('reports a thrown string without its text', () => {
  createCrashReporter().reportError('김순자');

  expect(recordError.mock.lastCall[1].message).toBe('Error');
});

test('does not start Crashlytics when Firebase is unconfigured', () => {
  Constants.expoConfig.extra.hasFirebase = false;

  createCrashReporter().reportError(new Error());

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('continues without reports when Crashlytics fails to start', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  getCrashlytics.mockImplementationOnce(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });

  createCrashReporter().reportError(new Error());

  expect(recordError).not.toHaveBeenCalled();
});
