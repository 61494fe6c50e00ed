import Constants from 'expo-constants';
import { redactError } from './redactError';

const DISABLED_REPORTER = { reportError() {} };

function startCrashlytics() {
  // A build without Firebase files does not link the native module, so it is loaded only here.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // Collection is off in a debug build, whose errors keep their messages.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return DISABLED_REPORTER;

  // getCrashlytics installed this handler, which reports an uncaught error with its message.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  const reportError = (error) => recordError(crashlytics, redactError(error));
  // Crashlytics tracks rejections of the Promise polyfill only, which Hermes does not use.
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reportError(error),
  });
  return { reportError };
}

export function createCrashReporter() {
  if (!Constants.expoConfig.extra.hasFirebase) return DISABLED_REPORTER;
  try {
    return startCrashlytics();
  } catch (error) {
    console.warn('Crashlytics failed to start', error);
    return DISABLED_REPORTER;
  }
}
