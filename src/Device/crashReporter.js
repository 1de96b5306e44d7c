import { TurboModuleRegistry } from 'react-native';

const STACK_FRAME_PATTERN = /^\s+at /;

/** Returns a copy of error with its type and stack frames only. A message can quote survey data. */
const redactError = error => {
  if (!(error instanceof Error)) {
    return new Error(`Thrown ${typeof error}`);
  }
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [`Error: ${error.name}`, ...frames].join('\n');
  return redactedError;
};

/** Crashlytics queues reports on the device while it is unreachable. */
export const createCrashReporter = () => {
  // Firebase is linked only where its configuration file exists, and importing it unlinked throws.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return { recordError: error => console.error(error) };
  }
  const {
    getCrashlytics,
    recordError,
  } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const recordRedactedError = error =>
    recordError(crashlytics, redactError(error));

  // A debug build collects nothing, and its error screen needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    // getCrashlytics() installed this handler, which would send the message of an uncaught error.
    const crashlyticsHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      crashlyticsHandler(redactError(error), isFatal),
    );
    global.HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (id, error) => recordRedactedError(error),
    });
  }
  return { recordError: recordRedactedError };
};
