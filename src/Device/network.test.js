import NetInfo from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(onChange =>
    onChange({ isConnected }),
  );

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('disables the reachability probe of a third-party host', () => {
  const [[configuration]] = NetInfo.configure.mock.calls;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
