import { UserError } from '../Utils/errors';
import { ApiError, UNREACHABLE_MESSAGE } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations} Operations */

const SYNC_CONFIG = {
  timeout: 120000,
  // An array becomes a repeated parameter, without brackets.
  paramsSerializer: { indexes: null },
};

/** The server was restored from a backup, and lacks what it accepted after restoredTo. */
export class ServerRestoredError extends UserError {
  constructor(restoredTo) {
    super('The server was restored from a backup. Sync again.');
    this.restoredTo = restoredTo;
  }
}

/** Parses the "lines" format of docs/sync.md. Returns null if text is not a whole page. */
const parsePageLines = text => {
  const lines = text.split('\n');
  let page;
  try {
    page = JSON.parse(lines.pop());
  } catch {
    return null;
  }
  if (lines.length > 0 && lines.length !== page?.records?.length) {
    return null;
  }
  lines.forEach((valuesJson, index) => {
    page.records[index].valuesJson = valuesJson;
  });
  return page;
};

const readResponse = ({ data }) => {
  if (data?.restoredTo) {
    throw new ServerRestoredError(data.restoredTo);
  }
  // A proxy or a Wi-Fi portal can answer with status 200 and any body.
  if (!data?.checkpoint) {
    throw new ApiError(UNREACHABLE_MESSAGE);
  }
  return data;
};

/**
 * Each of recordJsons is one record's JSON.
 *
 * @param {Operations['push_changes']['parameters']['query']} params
 * @returns {Promise<Schemas['PushResponse']>}
 */
export const postPush = async (client, { deviceId, recordJsons }, params) => {
  const json = `{"deviceId":"${deviceId}","records":[${recordJsons.join(
    ',',
  )}]}`;
  const config = {
    ...SYNC_CONFIG,
    params,
    // React Native gzips a text body that has this Content-Encoding, off the JavaScript thread.
    // Android removes the header from a binary body, so the app must not compress it first.
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    // axios would otherwise parse the text to validate it.
    transformRequest: [],
  };
  return readResponse(await client.post('/sync/push', json, config));
};

/**
 * A survey in the page has its values as unparsed valuesJson.
 *
 * @param {Operations['pull_changes']['parameters']['query']} params
 * @returns {Promise<Schemas['PullResponse']>}
 */
export const getPullPage = async (client, params) =>
  readResponse(
    await client.get('/sync/pull', {
      ...SYNC_CONFIG,
      params: { ...params, format: 'lines' },
      transformResponse: parsePageLines,
    }),
  );
