import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { images } from './images';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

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
