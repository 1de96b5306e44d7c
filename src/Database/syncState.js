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

/** Returns the server's checkpoint in the last response that this phone stored, or null. */
export const readCheckpoint = executor => readValue(executor, 'checkpoint');

export const writeCheckpoint = async (transaction, checkpoint) => {
  // An unchanged value is not written, so that a sync without changes refreshes no screen.
  if (checkpoint !== (await readCheckpoint(transaction))) {
    await writeValue(transaction, 'checkpoint', checkpoint);
  }
};
