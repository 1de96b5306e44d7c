import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { describeError } from '../Utils/errors';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { sharing } from './sharing';

let mockDocumentsPath;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  __esModule: true,
  get DocumentDirectoryPath() {
    return mockDocumentsPath;
  },
  CachesDirectoryPath: '/caches',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: async () => ({ size: 12 }),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'com.adobe.pdf' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { readFile: jest.fn() } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  mockDocumentsPath = '/documents';
});

describe('files', () => {
  const request = { url: 'https://field.example.com/media/a', path: 'a.pdf' };

  test('shows and uploads a file after the documents directory moves', async () => {
    await files.getUri('media/a.jpg');

    mockDocumentsPath = '/new container';

    const uri = 'file:///new%20container/media/a.jpg';
    expect(await files.getUri('media/a.jpg')).toBe(uri);
    expect(await files.getUploadPart('media/a.jpg', 'a')).toMatchObject({
      uri,
    });
  });

  test('names the cause when iOS cannot decode a text file', async () => {
    BlobUtil.fs.readFile.mockResolvedValue(null);

    await expect(files.readText('a.kml')).rejects.toThrow('not UTF-8 text');
  });

  test('removes the target of a move, which iOS does not overwrite', async () => {
    fs.exists.mockResolvedValue(true);

    await files.moveFile('a.pdf', 'media/b.pdf');

    expect(fs.unlink.mock.calls).toEqual([['/documents/media/b.pdf']]);
  });

  test('reports the status and body of a refused download', async () => {
    const result = {
      statusCode: 401,
      headers: { 'Content-Type': 'application/json' },
      body: '{}',
    };
    fs.downloadFile.mockReturnValue({ promise: Promise.resolve(result) });

    expect(await files.download(request)).toEqual({
      status: 401,
      contentType: 'application/json',
      errorBody: '{}',
    });
  });

  test('rejects an interrupted iOS download, whose promise never settles', async () => {
    fs.downloadFile.mockImplementation(({ resumable }) => {
      resumable();
      return { promise: new Promise(() => {}) };
    });

    await expect(files.download(request)).rejects.toThrow('interrupted');
  });
});

describe('documentPicker', () => {
  const pickPdf = copy => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: 'Permit #4.pdf', size: null },
    ]);
    keepLocalCopy.mockResolvedValue([copy]);
    return documentPicker.pickFile({ types: ['pdf'] });
  };

  test('moves the copy from its percent-encoded URL', async () => {
    const file = await pickPdf({
      status: 'success',
      localUri: 'file:///my%20caches/selection',
    });

    expect(fs.moveFile).toHaveBeenCalledWith(
      'file:///my caches/selection',
      `/documents/${file.path}`,
    );
    expect(file).toMatchObject({ name: 'Permit #4.pdf', sizeBytes: 12 });
  });

  test.each([
    ['The file could not be opened', 'Permit #4.pdf could not be read.'],
    ['write failed: ENOSPC', 'Storage full, not saved'],
  ])('explains the copy error "%s"', async (copyError, expected) => {
    expect(
      await pickPdf({ status: 'error', copyError }).catch(describeError),
    ).toContain(expected);
  });

  test('resolves to null when canceled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickFile({ types: ['pdf'] })).toBeNull();
  });
});

describe('imagePicker', () => {
  test.each([
    [{ didCancel: true }, { files: [], isDenied: false }],
    [{ errorCode: 'permission' }, { files: [], isDenied: true }],
    [
      { assets: [{ uri: 'file:///tmp/a.jpg', fileName: 'a.jpg' }] },
      { files: [{ name: 'a.jpg', sizeBytes: 12 }] },
    ],
  ])('translates the response %j', async (response, expected) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await imagePicker.pickImages({ maxCount: 0 })).toMatchObject(
      expected,
    );
  });

  test('rejects for any other errorCode', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(imagePicker.pickImages({ maxCount: 0 })).rejects.toThrow(
      'others',
    );
  });

  test('explains an iCloud photo that iOS could not deliver offline', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a.jpg' }],
    });
    fs.moveFile.mockRejectedValue(new Error('no such file'));

    await expect(imagePicker.pickImages({ maxCount: 0 })).rejects.toThrow(
      'If it is in cloud storage',
    );
  });
});

test('sharing offers a copy in the caches directory, under a safe name', async () => {
  await sharing.shareFile({
    path: 'a.pdf',
    name: 'Lot 1/2.pdf',
    mime: 'application/pdf',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: expect.stringMatching(/^file:\/\/\/caches\/.+\/Lot%201_2\.pdf$/),
    type: 'application/pdf',
    failOnCancel: false,
  });
});
