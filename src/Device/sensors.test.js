import Geolocation from '@react-native-community/geolocation';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { checkLocationAccuracy, checkMultiple } from 'react-native-permissions';
import { useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { CameraView } from './CameraView';
import { images } from './images';
import { location, RESTART_DELAY_MS } from './location';
import { permissions } from './permissions';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: async () => ({ size: 12 }),
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('location', () => {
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

test.each([
  [true, 'on'],
  [false, 'off'],
])(
  'with hasFlash %s the camera captures with the flash %s',
  async (hasFlash, flashMode) => {
    const capturePhotoToFile = jest.fn(async () => ({
      filePath: '/tmp/a.jpg',
    }));
    usePhotoOutput.mockReturnValue({ capturePhotoToFile });
    useCameraDevice.mockReturnValue({ hasFlash });
    const ref = createRef();
    render(<CameraView ref={ref} />);

    await ref.current.takePhoto({ flashMode: 'on' });

    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
  },
);

describe('images', () => {
  /** Converts an image whose pixels are the letters of storedRows, and returns the saved rows. */
  const convertPixels = async (storedRows, orientation) => {
    let savedRows;
    const rotateClockwise = rows =>
      rows[0].map((_, x) => rows.map(row => row[x]).reverse());
    const createImage = rows => ({
      width: rows[0].length,
      height: rows.length,
      resizeAsync: async () => createImage(rows),
      rotateAsync: async degrees =>
        degrees === 0
          ? createImage(rows)
          : createImage(rotateClockwise(rows)).rotateAsync(degrees - 90),
      mirrorHorizontallyAsync: async () =>
        createImage(rows.map(row => row.toReversed())),
      saveToFileAsync: async () => {
        savedRows = rows.map(row => row.join(''));
      },
    });
    Images.loadFromFileAsync.mockResolvedValue(
      createImage(storedRows.map(row => [...row])),
    );
    await images.saveAsJpeg('a', 'b', {
      maxSide: 400,
      quality: 70,
      orientation,
    });
    return savedRows;
  };

  test.each([
    [1, ['abc', 'def']],
    [2, ['cba', 'fed']],
    [3, ['fed', 'cba']],
    [4, ['def', 'abc']],
    [5, ['ad', 'be', 'cf']],
    [6, ['cf', 'be', 'ad']],
    [7, ['fc', 'eb', 'da']],
    [8, ['da', 'eb', 'fc']],
  ])(
    'makes EXIF orientation %i upright on Android',
    async (orientation, storedRows) => {
      expect(await convertPixels(storedRows, orientation)).toEqual([
        'abc',
        'def',
      ]);
    },
  );

  test('does not rotate again on iOS, which decodes upright', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(await convertPixels(['abc', 'def'], 6)).toEqual(['abc', 'def']);
  });
});
