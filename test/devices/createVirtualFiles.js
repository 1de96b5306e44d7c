import axios from 'axios';
import {
  createTemporaryPath,
  getExtension,
} from '../../src/Domain/Media/paths';

const decodeText = bytes =>
  new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);

const toBytes = body =>
  typeof body === 'string'
    ? new TextEncoder().encode(body)
    : new Uint8Array(body);

const requestFile = async (httpAdapter, { url, headers, onProgress }) => {
  const [address, query] = url.split('?');
  try {
    return await axios.get(address, {
      adapter: httpAdapter,
      // The fake server reads params; a real one gets the query string as it was written.
      params: query && Object.fromEntries(new URLSearchParams(query)),
      paramsSerializer: () => query,
      headers,
      responseType: 'arraybuffer',
      onDownloadProgress: ({ progress }) => onProgress?.(progress ?? 0),
    });
  } catch (error) {
    if (!error.response) {
      throw error;
    }
    return error.response;
  }
};

/**
 * Returns device.files over store, which maps paths to Uint8Arrays with get, set, delete and keys.
 * The added writeBytes is for tests and stand-ins.
 */
export const createVirtualFiles = ({ store, httpAdapter, createUri }) => {
  const readBytes = async (path, maxByteCount) => {
    const bytes = await store.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file "${path}"`);
    }
    return bytes.subarray(0, maxByteCount);
  };
  const writeBytes = async (path, body) => store.set(path, toBytes(body));
  const listDirectory = async directory =>
    [...(await store.keys())].filter(key => key.startsWith(`${directory}/`));

  return {
    exists: async path => [...(await store.keys())].includes(path),
    getSize: async path => (await readBytes(path)).length,
    getUri: async path => createUri(path, await readBytes(path)),
    readText: async path => decodeText(await readBytes(path)),
    readBytes,
    writeText: writeBytes,
    writeBytes,
    moveFile: async (sourcePath, targetPath) => {
      await store.set(targetPath, await readBytes(sourcePath));
      await store.delete(sourcePath);
    },
    listDirectory,
    deleteFile: async path => {
      for (const key of [path, ...(await listDirectory(path))]) {
        await store.delete(key);
      }
    },
    getUploadPart: async (path, name) =>
      new File([await readBytes(path)], name),
    download: async ({ path, ...request }) => {
      const { status, headers, data } = await requestFile(httpAdapter, request);
      const result = { status, contentType: headers['content-type'] };
      if (status === 200) {
        await writeBytes(path, data);
        return result;
      }
      const isBinary = data?.byteLength !== undefined;
      const errorBody = isBinary ? decodeText(data) : JSON.stringify(data);
      return { ...result, errorBody };
    },
  };
};

/** Stores content as a picker or the camera would, and returns { path, name, sizeBytes }. */
export const importBytes = async (files, name, content) => {
  const path = createTemporaryPath(getExtension(name));
  await files.writeBytes(path, content);
  return { path, name, sizeBytes: await files.getSize(path) };
};
