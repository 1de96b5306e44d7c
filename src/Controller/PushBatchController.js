import { surveyTable } from '../Database/surveyTable';
import { ATTACHMENT_TABLES } from '../Database/syncedTables';
import { ensureDeviceId } from '../Database/syncState';
import {
  markRejected,
  selectUnsyncedKeys,
  selectUnsyncedRows,
} from '../Database/unsyncedRows';
import {
  countFittingKeys,
  sortByEditOrder,
  splitIntoBatches,
} from '../Domain/Sync/push';
import { groupBy } from '../Utils/collections';

// The server refuses such a record, and Android fails any query that reads it.
const MAX_RECORD_BYTES = 1792 * 1024;
const TOO_LARGE_MESSAGE =
  'It is too large to sync. A survey can hold at most 1 MB of answers.';

const isTooLarge = key => key.byteCount > MAX_RECORD_BYTES;

/** Returns the rows of ids in groups that must share a push: a survey, its points and its photos. */
const selectGroups = async (transaction, table, ids) => {
  let rows = await selectUnsyncedRows(transaction, table, 'id', ids);
  if (table === surveyTable) {
    for (const attachmentTable of ATTACHMENT_TABLES) {
      rows = rows.concat(
        await selectUnsyncedRows(transaction, attachmentTable, 'surveyId', ids),
      );
    }
  }
  return [...groupBy(rows, row => row.groupId).values()];
};

/**
 * Returns a function that reads table's next batch of about maxByteCount, as { rows, deviceId }.
 * It returns null once each unsynced row has been read.
 */
export const createBatchReader = ({ database }, table) => {
  let lastId = '';
  let keys = [];
  let batches = [];
  let deviceId;

  /** Returns false if there is no further page. */
  const readKeyPage = async transaction => {
    const page = await selectUnsyncedKeys(transaction, table, lastId);
    await markRejected(
      transaction,
      table,
      page
        .filter(isTooLarge)
        .map(({ id }) => ({ id, syncError: TOO_LARGE_MESSAGE })),
    );
    keys = sortByEditOrder(page.filter(key => !isTooLarge(key)));
    lastId = page.at(-1)?.id ?? lastId;
    return page.length > 0;
  };

  const readBatch = async (transaction, maxByteCount) => {
    while (batches.length === 0) {
      if (keys.length === 0 && !(await readKeyPage(transaction))) {
        return null;
      }
      const ids = keys
        .splice(0, countFittingKeys(keys, maxByteCount))
        .map(key => key.id);
      batches = splitIntoBatches(await selectGroups(transaction, table, ids));
      deviceId = await ensureDeviceId(transaction);
    }
    return { rows: batches.shift(), deviceId };
  };

  return maxByteCount =>
    database.transact(transaction => readBatch(transaction, maxByteCount));
};
