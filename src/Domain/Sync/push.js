import { splitIntoChunks } from '../../Utils/collections';

export const MAX_BATCH_RECORD_COUNT = 500;
// Far below the server's limit, so that a request finishes within its timeout on a slow link.
const MAX_BATCH_CHARACTER_COUNT = 2 * 1024 * 1024;

export const toPushRecord = record => ({
  ...record,
  syncState: undefined,
  syncError: undefined,
});

/** Returns a record from the server as the phone stores it. */
export const toSyncedRecord = record => ({
  ...record,
  baseUpdatedAt: record.updatedAt,
  syncState: 'synced',
  syncError: null,
});

const compareEditOrder = ([first], [second]) =>
  Date.parse(first.updatedAt) - Date.parse(second.updatedAt);

/**
 * Packs groups of records into requests, oldest edit first, because the server numbers template
 * versions as they arrive. Only a group above the record limit is split.
 */
export const splitIntoBatches = groups => {
  const batches = [];
  let characterCount = 0;
  const chunks = [...groups]
    .sort(compareEditOrder)
    .flatMap(group => splitIntoChunks(group, MAX_BATCH_RECORD_COUNT));
  for (const chunk of chunks) {
    const chunkCharacterCount = JSON.stringify(chunk).length;
    const batch = batches.at(-1);
    const hasRoom =
      batch &&
      batch.length + chunk.length <= MAX_BATCH_RECORD_COUNT &&
      characterCount + chunkCharacterCount <= MAX_BATCH_CHARACTER_COUNT;
    if (hasRoom) {
      batch.push(...chunk);
      characterCount += chunkCharacterCount;
    } else {
      batches.push(chunk);
      characterCount = chunkCharacterCount;
    }
  }
  return batches;
};

/**
 * Returns what the phone stores once the server has answered sent with result. current is the
 * stored record, which is newer than sent if the user edited it while the push was in flight.
 */
export const applyPushResult = (current, sent, result) => {
  const wasEditedInFlight = current.updatedAt !== sent.updatedAt;
  if (result.status === 'applied') {
    const record = { ...current, ...result.serverFields };
    return wasEditedInFlight
      ? { ...record, baseUpdatedAt: sent.updatedAt }
      : toSyncedRecord(record);
  }
  if (wasEditedInFlight) {
    return current;
  }
  return result.status === 'rejected'
    ? { ...current, syncError: result.reason }
    : toSyncedRecord(result.record);
};
