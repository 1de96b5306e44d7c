import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import BlobUtil from 'react-native-blob-util';
import { createTemporaryPath, getExtension } from '../Domain/Media/paths';
import { UserError } from '../Utils/errors';

const CONNECTION_TIMEOUT_MS = 15000;
const READ_TIMEOUT_MS = 120000;
const PROGRESS_INTERVAL_MS = 200;

export const toAbsolutePath = path => `${DocumentDirectoryPath}/${path}`;

const toUri = path => encodeURI(`file://${toAbsolutePath(path)}`);

const getSize = async path => (await stat(toAbsolutePath(path))).size;

const deleteFile = async path => {
  if (await exists(toAbsolutePath(path))) {
    await unlink(toAbsolutePath(path));
  }
};

/** Returns the absolute path, with its directory present and no file there: iOS overwrites none. */
const prepareTarget = async path => {
  await mkdir(toAbsolutePath(path).replace(/\/[^/]+$/, ''));
  await deleteFile(path);
  return toAbsolutePath(path);
};

/** Moves a picker's or the camera's file to the temporary directory. Returns { path, name, sizeBytes }. */
export const importFile = async (uri, name) => {
  const path = createTemporaryPath(getExtension(name));
  await moveFile(decodeURIComponent(uri), await prepareTarget(path));
  return { path, name, sizeBytes: await getSize(path) };
};

// blob-util converts UTF-8 natively. react-native-fs does it in JavaScript, too slowly for a layer.
const readText = async path => {
  const text = await BlobUtil.fs.readFile(toAbsolutePath(path), 'utf8');
  // iOS resolves to no text for bytes that are not UTF-8.
  if (typeof text !== 'string') {
    throw new UserError('The file is not UTF-8 text.');
  }
  return text;
};

const writeText = async (path, text) =>
  BlobUtil.fs.writeFile(await prepareTarget(path), text, 'utf8');

const findContentType = (headers = {}) =>
  Object.entries(headers).find(([name]) => /^content-type$/i.test(name))?.[1];

/** Resolves to { status, contentType, errorBody } for any status. A failure can leave a partial file. */
const download = async ({ url, headers, path, onProgress }) => {
  const toFile = await prepareTarget(path);
  const result = await new Promise((resolve, reject) =>
    downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        contentLength > 0 && onProgress?.(bytesWritten / contentLength),
      // On iOS the promise of an interrupted download never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(resolve, reject),
  );
  return {
    status: result.statusCode,
    contentType: findContentType(result.headers),
    errorBody: result.body,
  };
};

/** Every path is relative to the documents directory, and every function is asynchronous. */
export const files = {
  exists: path => exists(toAbsolutePath(path)),
  getSize,
  getUri: async path => toUri(path),
  readText,
  writeText,

  /** Resolves to a Uint8Array of the whole file, or of its first maxByteCount bytes. */
  readBytes: async (path, maxByteCount) => {
    const base64 = maxByteCount
      ? await read(toAbsolutePath(path), maxByteCount, 0, 'base64')
      : await readFile(toAbsolutePath(path), 'base64');
    return Buffer.from(base64, 'base64');
  },

  moveFile: async (sourcePath, targetPath) =>
    moveFile(toAbsolutePath(sourcePath), await prepareTarget(targetPath)),

  /** Resolves to the paths in directory, which may be missing. */
  listDirectory: async directory =>
    (await exists(toAbsolutePath(directory)))
      ? (await readdir(toAbsolutePath(directory))).map(
          name => `${directory}/${name}`,
        )
      : [],

  /** Deletes a file or a whole directory. A missing one is not an error. */
  deleteFile,

  /** Resolves to a FormData value, which the platform reads from disk. */
  getUploadPart: async (path, name) => ({
    uri: toUri(path),
    name,
    type: 'application/octet-stream',
  }),

  download,
};
