import { postPush } from '../API/SyncAPI';
import {
  countLocalRecords,
  SYNCED_TABLES,
  TABLES_BY_TYPE,
} from '../Database/syncedTables';
import { readCheckpoints, writeCheckpoints } from '../Database/syncState';
import { markRejected, selectUpdatedAts } from '../Database/unsyncedRows';
import { createCheckpointTracker } from '../Domain/Sync/checkpoints';
import {
  isOrderIndependent,
  serializeRow,
  toSyncedRecord,
} from '../Domain/Sync/push';
import { createRequestSizer } from '../Domain/Sync/requestSize';
import { groupBy, sumBy } from '../Utils/collections';
import { BYTES_PER_MEGABYTE } from '../Utils/units';
import { createBatchReader } from './PushBatchController';

// Far below the server's limit, so that a request finishes within its timeout on a slow link.
const BATCH_BYTE_COUNTS = {
  initialSize: 0.3 * BYTES_PER_MEGABYTE,
  maxSize: 2.5 * BYTES_PER_MEGABYTE,
};

/** Makes the version sent the base of an edit that the user made while it was in flight. */
const rebaseEdit = async (transaction, table, { sent, serverFields }) => {
  const records = await table.selectByIds(transaction, [sent.id]);
  await table.putRecords(
    transaction,
    records.map(record => ({
      ...record,
      ...serverFields,
      baseUpdatedAt: sent.updatedAt,
    })),
  );
};

/** Stores results, each with the row sent. Returns whether every row is now synced as it was sent. */
const saveTableResults = async (transaction, table, results) => {
  const updatedAts = await selectUpdatedAts(
    transaction,
    table,
    results.map(({ sent }) => sent.id),
  );
  const syncedVersions = [];
  const rejections = [];
  const serverRecords = [];
  for (const result of results) {
    const { sent, status, serverFields } = result;
    if (updatedAts.get(sent.id) !== sent.updatedAt) {
      if (status === 'applied') {
        await rebaseEdit(transaction, table, result);
      }
    } else if (status === 'applied') {
      syncedVersions.push({ id: sent.id, serverFields });
    } else if (status === 'rejected') {
      rejections.push({ id: sent.id, syncError: result.reason });
    } else {
      serverRecords.push(toSyncedRecord(result.record));
    }
  }
  await table.markSynced(transaction, syncedVersions);
  await markRejected(transaction, table, rejections);
  await table.putRecords(transaction, serverRecords);
  return syncedVersions.length === results.length;
};

const saveResponse = async ({ database }, run, { rows, response }) => {
  const results = rows.map((sent, index) => ({
    sent,
    ...response.results[index],
  }));
  await database.transact(async transaction => {
    for (const [type, typeResults] of groupBy(
      results,
      ({ sent }) => sent.type,
    )) {
      const isApplied = await saveTableResults(
        transaction,
        TABLES_BY_TYPE[type],
        typeResults,
      );
      run.isFullyApplied &&= isApplied;
    }
    await writeCheckpoints(transaction, run.checkpointTracker.getCheckpoints());
  });
  run.onPushed(rows.length);
};

const sendBatch = async ({ client }, run, { rows, deviceId }) => {
  const { syncId, checkpointTracker, sizer } = run;
  const body = { deviceId, recordJsons: rows.map(serializeRow) };
  const startedAt = Date.now();
  const response = await checkpointTracker.trackRequest(checkpoint =>
    postPush(client, body, { syncId, checkpoint }),
  );
  sizer.recordRequest(
    sumBy(rows, row => row.data.length),
    startedAt,
  );
  return { rows, response };
};

/** While requests are in flight, earlier responses are saved and the next batch is read. */
const pushTable = async (session, run, table) => {
  const readBatch = createBatchReader(session, table);
  const requests = [];
  const saveOldestResponses = async maxRemainingCount => {
    while (requests.length > maxRemainingCount) {
      await saveResponse(session, run, await requests.shift());
    }
  };

  let batch = await readBatch(run.sizer.getSize());
  while (batch) {
    const concurrency = isOrderIndependent(batch.rows)
      ? run.sizer.getConcurrency()
      : 1;
    await saveOldestResponses(concurrency);
    // This response is saved only after the next request is sent, so that the server is not idle.
    await requests.at(-concurrency);
    const request = sendBatch(session, run, batch);
    // Its error is thrown when it is the oldest. Later responses then count as lost.
    request.catch(() => {});
    requests.push(request);
    await saveOldestResponses(concurrency);
    batch = await readBatch(run.sizer.getSize());
  }
  await saveOldestResponses(0);
};

/**
 * Pushes every unsynced record once, and returns { isFullyApplied }: whether the phone and the
 * server now hold each one as it was sent. onPushed receives the record count of each request.
 */
export const pushLocalRecords = async (session, onPushed, syncId) => {
  const { database } = session;
  const run = {
    syncId,
    onPushed,
    checkpointTracker: createCheckpointTracker(await readCheckpoints(database)),
    sizer: createRequestSizer(BATCH_BYTE_COUNTS),
    isFullyApplied: true,
  };
  const unsyncedTypes = (await countLocalRecords(database)).map(
    row => row.type,
  );
  for (const table of SYNCED_TABLES.filter(({ type }) =>
    unsyncedTypes.includes(type),
  )) {
    await pushTable(session, run, table);
  }
  return { isFullyApplied: run.isFullyApplied };
};
