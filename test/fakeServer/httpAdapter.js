import { AxiosError } from 'axios';

/** Thrown by a route to answer with an error status and the API's error body. */
export class HttpError extends Error {
  constructor(status, detail) {
    super(detail);
    this.status = status;
  }
}

const JSON_HEADERS = { 'content-type': 'application/json' };

const encodeBody = (data, { responseType }) =>
  typeof data === 'string' || ['arraybuffer', 'blob'].includes(responseType)
    ? data
    : JSON.stringify(data);

/** Returns an axios adapter that answers from handleRequest({ method, path, params, body, token }). */
export const createHttpAdapter = handleRequest => async config => {
  try {
    const data = await handleRequest({
      method: config.method.toUpperCase(),
      path: config.url.replace(/^https?:\/\/[^/]+/, ''),
      params: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    });
    return {
      status: 200,
      headers: JSON_HEADERS,
      data: encodeBody(data, config),
      config,
    };
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const response = {
      status: error.status,
      headers: JSON_HEADERS,
      data: encodeBody({ detail: error.message }, config),
      config,
    };
    throw new AxiosError(
      error.message,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
};
