import { postPush } from '../API/SyncAPI';
import {
  countLocalRecords,
  SYNCED_TABLES,
  TABLES_BY_TYPE,
} from '../Database/syncedTables';
import { readCheckpoint, writeCheckpoint } from '../Database/syncState';
import { markRejected, selectUpdatedAts } from '../Database/unsyncedRows';
import { serializeRow, toSyncedRecord } from '../Domain/Sync/push';
import { createRequestSizer } from '../Domain/Sync/requestSize';
import { groupBy } from '../Utils/collections';
import { BYTES_PER_MEGABYTE } from '../Utils/units';
import { createBatchReader } from './PushBatchController';

// Far below the server's limit, so that a request finishes within its timeout on a slow link.
const MAX_BATCH_BYTES = 2.5 * BYTES_PER_MEGABYTE;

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
      syncedVersions.push({
        id: sent.id,
        updatedAt: sent.updatedAt,
        serverFields,
      });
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
    await writeCheckpoint(transaction, response.checkpoint);
  });
  run.onPushed(rows.length);
};

const sendBatch = async ({ client }, run, { rows, deviceId }) => {
  const body = { deviceId, recordJsons: rows.map(serializeRow) };
  const { syncId, checkpoint, sizer } = run;
  const response = await sizer.measureRequest(
    postPush(client, body, { syncId, checkpoint }),
  );
  run.checkpoint = response.checkpoint;
  return { rows, response };
};

/** While one request is in flight, the previous response is saved and the next batch is read. */
const pushTable = async (session, run, table) => {
  const readBatch = createBatchReader(session, table);
  const saveAndReadBatch = async exchange => {
    if (exchange) {
      await saveResponse(session, run, exchange);
    }
    return readBatch(run.sizer.getSize());
  };

  let exchange = null;
  let batch = await saveAndReadBatch(exchange);
  while (batch || exchange) {
    [exchange, batch] = await Promise.all([
      batch && sendBatch(session, run, batch),
      saveAndReadBatch(exchange),
    ]);
  }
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
    checkpoint: await readCheckpoint(database),
    sizer: createRequestSizer(MAX_BATCH_BYTES),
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
