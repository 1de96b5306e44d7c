import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { location, RESTART_DELAY_MS } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

const subscriber = { onReading: jest.fn(), onUnavailable: jest.fn() };
let unsubscribe;
let emitPosition;
let emitError;

beforeEach(() => {
  unsubscribe = location.subscribe(subscriber);
  [emitPosition, emitError] = Geolocation.watchPosition.mock.calls[0];
});

afterEach(() => unsubscribe());

test.each([
  [{ mocked: true, coords: { accuracy: 0.02 } }, true, 0.02],
  [{ mocked: false, coords: { accuracy: 4.8 } }, false, 4.8],
  [{ mocked: true, coords: { accuracy: 0 } }, true, null],
])('translates the position %j', (position, isFromReceiver, accuracyM) => {
  emitPosition(position);

  expect(subscriber.onReading.mock.calls).toMatchObject([
    [{ isFromReceiver, accuracyM }],
  ]);
});

test('reports an unknown source on iOS, where a receiver is not a mock provider', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  emitPosition({ mocked: false, coords: { accuracy: 0.02 } });

  expect(subscriber.onReading.mock.calls).toMatchObject([
    [{ isFromReceiver: null }],
  ]);
});

test('drops a position that iOS marks invalid with a negative accuracy', () => {
  emitPosition({ coords: { accuracy: -1 } });

  expect(subscriber.onReading).not.toHaveBeenCalled();
});

test('keeps one watch until the last subscriber leaves', () => {
  location.subscribe({})();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test('reports an error and restarts the watch', () => {
  emitError({ code: 2 });
  jest.advanceTimersByTime(RESTART_DELAY_MS);

  expect(subscriber.onUnavailable).toHaveBeenCalledTimes(1);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('does not restart after the last subscriber has left', () => {
  emitError({ code: 2 });

  unsubscribe();
  jest.advanceTimersByTime(RESTART_DELAY_MS);

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});
