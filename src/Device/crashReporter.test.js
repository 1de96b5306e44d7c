import { recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
}));

const SURVEY_TEXT = 'Burial site\n    at 38.5, -121.4';
const crashlyticsHandler = jest.fn();

const createReporter = ({ isLinked = true } = {}) => {
  let globalHandler = crashlyticsHandler;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: handler => {
      globalHandler = handler;
    },
  };
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(isLinked ? {} : null);
  return createCrashReporter();
};

const serializeError = error =>
  JSON.stringify(error, Object.getOwnPropertyNames(error));

afterEach(() => jest.clearAllMocks());

test('sends no part of a non-fatal error’s message', () => {
  createReporter().recordError(new TypeError(SURVEY_TEXT));

  expect(serializeError(recordError.mock.calls[0][1])).not.toMatch(
    /Burial|38\.5/,
  );
});

test('sends the type and stack frames of a non-fatal error', () => {
  createReporter().recordError(new TypeError(SURVEY_TEXT));

  expect(recordError.mock.calls[0][1].stack).toMatch(
    /TypeError\n.*crashReporter\.test\.js/,
  );
});

test.each([new Error(SURVEY_TEXT), SURVEY_TEXT])(
  'redacts an uncaught %# before Crashlytics sees it',
  thrownValue => {
    createReporter();

    ErrorUtils.getGlobalHandler()(thrownValue, true);

    expect(serializeError(crashlyticsHandler.mock.calls[0][0])).not.toMatch(
      /Burial|38\.5/,
    );
  },
);

test('logs to the console when Firebase is not linked', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('failure');

  createReporter({ isLinked: false }).recordError(error);

  expect(logError).toHaveBeenCalledWith(error);
});
