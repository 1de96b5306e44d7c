import isEqual from 'fast-deep-equal';
import { EPOCH } from '../Domain/Sync/timestamps';
import { createId } from '../Utils/ids';
import { readValue, writeValue } from './keyValueTable';

/**
 * The server treats a device's later edit as including its earlier ones, so a phone that drops an
 * unsynced edit continues under a new id.
 */
export const replaceDeviceId = async transaction => {
  const deviceId = createId();
  await writeValue(transaction, 'deviceId', deviceId);
  return deviceId;
};

export const ensureDeviceId = async transaction =>
  (await readValue(transaction, 'deviceId')) ?? replaceDeviceId(transaction);

export const readPullCursor = async executor =>
  (await readValue(executor, 'pullCursor')) ?? EPOCH;

export const writePullCursor = (transaction, cursor) =>
  writeValue(transaction, 'pullCursor', cursor);

/** Returns the checkpoints for the next request. Version 0.1 stored one, outside an array. */
export const readCheckpoints = async executor =>
  [(await readValue(executor, 'checkpoint')) ?? []].flat();

export const writeCheckpoints = async (transaction, checkpoints) => {
  // An unchanged value is not written, so that a sync without changes refreshes no screen.
  if (!isEqual(checkpoints, await readCheckpoints(transaction))) {
    await writeValue(transaction, 'checkpoint', checkpoints);
  }
};
