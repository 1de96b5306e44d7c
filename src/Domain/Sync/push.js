import { splitIntoChunks } from '../../Utils/collections';
import { joinJsonObjects } from './json';

export const MAX_BATCH_RECORD_COUNT = 500;

/** Returns a stored row's record as JSON for a push, without parsing its data. */
export const serializeRow = ({
  data,
  serverFields,
  baseUpdatedAt,
  receipt,
}) => {
  const syncJson = JSON.stringify({
    ...JSON.parse(serverFields ?? '{}'),
    baseUpdatedAt,
    receipt,
  });
  return joinJsonObjects(data, syncJson);
};

/** Returns a record from the server as the phone stores it. */
export const toSyncedRecord = record => ({
  ...record,
  baseUpdatedAt: record.updatedAt,
  syncState: 'synced',
  syncError: null,
});

/** Sorts oldest edit first, because the server numbers template versions as they arrive. */
export const sortByEditOrder = keys =>
  [...keys].sort((first, second) =>
    first.updatedAt < second.updatedAt ? -1 : 1,
  );

/** Returns how many leading keys fit in one request of maxByteCount: always at least one. */
export const countFittingKeys = (keys, maxByteCount) => {
  let keyCount = 0;
  let byteCount = 0;
  for (const key of keys.slice(0, MAX_BATCH_RECORD_COUNT)) {
    byteCount += key.byteCount;
    if (keyCount > 0 && byteCount > maxByteCount) {
      break;
    }
    keyCount += 1;
  }
  return keyCount;
};

/**
 * Returns whether the server can apply a request's rows before those of earlier requests. Surveys
 * are independent, but the photos of a split group need their survey, and templates their order.
 */
export const isOrderIndependent = rows => rows[0].type === 'survey';

/** Packs groups of rows into requests. Only a group above the record limit is split. */
export const splitIntoBatches = groups => {
  const batches = [];
  for (const chunk of groups.flatMap(group =>
    splitIntoChunks(group, MAX_BATCH_RECORD_COUNT),
  )) {
    const batch = batches.at(-1);
    if (batch && batch.length + chunk.length <= MAX_BATCH_RECORD_COUNT) {
      batch.push(...chunk);
    } else {
      batches.push(chunk);
    }
  }
  return batches;
};
