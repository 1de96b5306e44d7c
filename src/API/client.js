import axios from 'axios';
import { UserError } from '../Utils/errors';

const DEFAULT_TIMEOUT_MS = 60000;

export const UNREACHABLE_MESSAGE = "Can't reach the server";

/** A failed API call. status is the HTTP status, or null if the Tussock server did not answer. */
export class ApiError extends UserError {
  constructor(message, status = null) {
    super(message);
    this.status = status;
  }
}

const toApiError = ({ response }) => {
  if (!response) {
    return new ApiError(UNREACHABLE_MESSAGE);
  }
  const { status, data } = response;
  if (typeof data?.detail === 'string') {
    return new ApiError(data.detail, status);
  }
  // A 401 without the API's error body comes from a proxy and must not end the session.
  if (status === 401) {
    return new ApiError(UNREACHABLE_MESSAGE);
  }
  const problem = status >= 500 ? 'had a problem' : 'refused the request';
  return new ApiError(`The server ${problem} (error ${status})`, status);
};

/** Rejects the page that a Wi-Fi portal sends with status 200 in place of the API's response. */
const checkContentType = response => {
  if (String(response.headers['content-type']).includes('text/html')) {
    throw new ApiError(
      `${UNREACHABLE_MESSAGE}. This network may need you to sign in to it first`,
    );
  }
  return response;
};

/**
 * Returns an axios instance for serverUrl whose failed requests reject with an ApiError.
 * sessionSignal, if given, aborts each request that has no signal of its own.
 */
export const createClient = (device, serverUrl, sessionSignal) => {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    adapter: device.httpAdapter,
    signal: sessionSignal,
  });
  client.interceptors.response.use(checkContentType, error => {
    if (sessionSignal?.aborted) {
      throw new ApiError('You are signed out');
    }
    throw axios.isAxiosError(error) && !axios.isCancel(error)
      ? toApiError(error)
      : error;
  });
  return client;
};

/**
 * Wraps client to send the access token. After a 401 it calls
 * tokenSource.refreshAccessToken(rejectedToken) and repeats the request once.
 */
export const createAuthorizedClient = (client, tokenSource) => {
  const sendWithToken = (config, token) =>
    client.request({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });

  const sendRequest = async config => {
    const token = tokenSource.getAccessToken();
    try {
      return await sendWithToken(config, token);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      return sendWithToken(config, await tokenSource.refreshAccessToken(token));
    }
  };

  return {
    request: sendRequest,
    get: (url, config) => sendRequest({ ...config, method: 'get', url }),
    post: (url, data, config) =>
      sendRequest({ ...config, method: 'post', url, data }),
  };
};
