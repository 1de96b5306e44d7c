import { Platform } from 'react-native';
import { checkLocationAccuracy, checkMultiple } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each([
  ['granted', true],
  ['denied', false],
])('with precise location %s, isGranted is %s', async (result, expected) => {
  checkMultiple.mockImplementation(async ([precise, approximate]) => ({
    [precise]: result,
    [approximate]: 'granted',
  }));

  expect(await permissions.isGranted('location')).toBe(expected);
});

test.each([
  ['full', true],
  ['reduced', false],
])('with %s accuracy on iOS, isGranted is %s', async (accuracy, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  checkMultiple.mockImplementation(async ([name]) => ({ [name]: 'granted' }));
  checkLocationAccuracy.mockResolvedValue(accuracy);

  expect(await permissions.isGranted('location')).toBe(expected);
});
