import { UserError } from '../Utils/errors';
import { gzipText } from '../Utils/gzip';
import { ApiError, UNREACHABLE_MESSAGE } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations} Operations */

const SYNC_TIMEOUT_MS = 120000;
const MIN_GZIP_CHARACTER_COUNT = 16 * 1024;

/** The server was restored from a backup, and lacks what it accepted after restoredTo. */
export class ServerRestoredError extends UserError {
  constructor(restoredTo) {
    super('The server was restored from a backup. Sync again.');
    this.restoredTo = restoredTo;
  }
}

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

/** Returns the body of a push, for postPush. Each of recordJsons is one record's JSON. */
export const encodePush = async (deviceId, recordJsons) => {
  const json = `{"deviceId":"${deviceId}","records":[${recordJsons.join(
    ',',
  )}]}`;
  const headers = { 'Content-Type': 'application/json' };
  if (json.length < MIN_GZIP_CHARACTER_COUNT) {
    return { data: json, headers };
  }
  return {
    data: await gzipText(json),
    headers: { ...headers, 'Content-Encoding': 'gzip' },
  };
};

/**
 * @param {Operations['push_changes']['parameters']['query']} params
 * @returns {Promise<Schemas['PushResponse']>}
 */
export const postPush = async (client, { data, headers }, params) =>
  readResponse(
    await client.post('/sync/push', data, {
      headers,
      params,
      timeout: SYNC_TIMEOUT_MS,
    }),
  );

/**
 * @param {Operations['pull_changes']['parameters']['query']} params
 * @returns {Promise<Schemas['PullResponse']>}
 */
export const getPullPage = async (client, params) =>
  readResponse(
    await client.get('/sync/pull', { params, timeout: SYNC_TIMEOUT_MS }),
  );
