import axios from 'axios';
import { checkLayerSize, MAX_LAYER_BYTES } from '../Domain/Map/layerLimits';
import { getUrlHost } from '../Domain/Map/layerUrl';
import { UserError } from '../Utils/errors';

// On Android the timeout covers the whole download.
const DOWNLOAD_TIMEOUT_MS = 10 * 60 * 1000;

const STATUS_DESCRIPTIONS = {
  401: 'needs a sign-in for this link',
  403: 'does not allow access to this link',
  404: 'has nothing at this link',
};

const describeFailure = (url, { response, code }) => {
  const host = getUrlHost(url);
  if (response?.status) {
    const description =
      STATUS_DESCRIPTIONS[response.status] ?? 'could not send it';
    return `${host} ${description} (error ${response.status}).`;
  }
  if (code === 'ECONNABORTED') {
    return `${host} took too long to answer.`;
  }
  // Release builds cannot use plain HTTP.
  return url.startsWith('http:')
    ? `Can't reach ${host}. Check the connection, and use a link that starts with https://.`
    : `Can't reach ${host}. Check the link and the connection.`;
};

/**
 * Returns the body at url, which belongs to a third party and so never receives the session's
 * token. onProgress receives { loaded, total } in bytes. Throws UserError with a failure's cause.
 */
export const fetchLayerContent = async (
  device,
  url,
  {
    params,
    responseType = 'text',
    timeout = DOWNLOAD_TIMEOUT_MS,
    signal,
    onProgress,
  },
) => {
  const request = new AbortController();
  const abortRequest = () => request.abort();
  let byteCount = 0;
  const onDownloadProgress = ({ loaded, total }) => {
    byteCount = Math.max(loaded, total ?? 0);
    if (byteCount > MAX_LAYER_BYTES) {
      abortRequest();
    }
    onProgress?.({ loaded, total });
  };

  signal.addEventListener('abort', abortRequest);
  try {
    const response = await axios.get(url, {
      adapter: device.httpAdapter,
      signal: signal.aborted ? signal : request.signal,
      params,
      responseType,
      timeout,
      withCredentials: false,
      onDownloadProgress,
    });
    return response.data;
  } catch (error) {
    checkLayerSize(byteCount);
    throw new UserError(describeFailure(url, error));
  } finally {
    signal.removeEventListener('abort', abortRequest);
  }
};
