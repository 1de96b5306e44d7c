/** @typedef {import('./schema').components['schemas']} Schemas */

import { AxiosError } from 'axios';
import { createTemporaryPath } from '../Domain/Media/paths';
import { isStorageFull } from '../Utils/errors';
import { ApiError, UNREACHABLE_MESSAGE } from './client';

export const STALL_TIMEOUT_MS = 60000;

/**
 * Posts the file at path as the multipart field "file", after fields, and returns the response
 * body. A large file on a slow link may take any time, so only a stalled transfer times out.
 */
export const postFile = async (
  { client, device, abortController },
  { urlPath, path, name = 'file', fields = {}, onProgress },
) => {
  const body = new FormData();
  Object.entries(fields).forEach(([key, value]) => body.append(key, value));
  body.append('file', await device.files.getUploadPart(path, name));

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  abortController.signal.addEventListener('abort', abortRequest);
  const startTimer = () => setTimeout(abortRequest, STALL_TIMEOUT_MS);
  let timer = startTimer();
  try {
    const response = await client.post(urlPath, body, {
      // Without this header axios labels the body as URL-encoded, which Android refuses to send.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress }) => {
        if (timer) {
          clearTimeout(timer);
          timer = startTimer();
          onProgress?.(progress ?? 0);
        }
      },
    });
    return response.data;
  } catch (error) {
    throw controller.signal.aborted ? new ApiError(UNREACHABLE_MESSAGE) : error;
  } finally {
    abortController.signal.removeEventListener('abort', abortRequest);
    clearTimeout(timer);
    // axios throttles progress events, so one can arrive after the request has ended.
    timer = null;
  }
};

/** @returns {Promise<Schemas['UploadResponse']>} */
export const postMedia = (session, { id, kind, projectId, path }, onProgress) =>
  postFile(session, {
    urlPath: '/media',
    path,
    fields: { id, kind, ...(projectId && { projectId }) },
    onProgress,
  });

/** Returns an axios adapter that streams the response body to path instead of into memory. */
const createDownloadAdapter = (files, path, onProgress) => async config => {
  const { status, contentType, errorBody } = await files
    .download({
      url: `${config.baseURL}${config.url}`,
      headers: { Authorization: config.headers.Authorization },
      path,
      onProgress,
    })
    .catch(error => {
      throw isStorageFull(error)
        ? error
        : new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
    });
  const headers = { 'content-type': contentType };
  const response = { status, headers, data: errorBody, config };
  if (status !== 200) {
    const code = AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`HTTP ${status}`, code, config, null, response);
  }
  return response;
};

/** Downloads urlPath, which may have a query string, to path. The file appears whole or not at all. */
export const downloadToFile = async (
  { client, device: { files } },
  { urlPath, path, onProgress },
) => {
  const temporaryPath = createTemporaryPath('download');
  try {
    await client.get(urlPath, {
      adapter: createDownloadAdapter(files, temporaryPath, onProgress),
    });
    await files.moveFile(temporaryPath, path);
  } finally {
    await files.deleteFile(temporaryPath);
  }
};
