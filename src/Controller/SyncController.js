import { ServerRestoredError } from '../API/SyncAPI';
import { memberTable } from '../Database/memberTable';
import { reportTable } from '../Database/reportTable';
import { countLocalRecords, SYNCED_TABLES } from '../Database/syncedTables';
import { writeCheckpoints, writePullCursor } from '../Database/syncState';
import { markUnsyncedAfter } from '../Database/unsyncedRows';
import { EPOCH } from '../Domain/Sync/timestamps';
import { sumBy } from '../Utils/collections';
import { createId } from '../Utils/ids';
import { pullServerRecords } from './PullController';
import { pushLocalRecords } from './PushController';

export const SYNCED_TYPES = SYNCED_TABLES.map(table => table.type);

/** Counts the records that are only on this phone: in one project, or in all if it is omitted. */
export const countUnsyncedRecords = async ({ database }, projectId) => {
  const rows = (await countLocalRecords(database)).filter(
    row => !projectId || row.projectId === projectId,
  );
  return {
    unsyncedCount: sumBy(rows, row => row.count),
    rejectedCount: sumBy(rows, row => row.rejectedCount),
  };
};

/** Queues what a restored server lacks for the next push, and has the next pull start over. */
const prepareRecovery = ({ database }, restoredTo) =>
  database.transact(async transaction => {
    for (const table of SYNCED_TABLES) {
      await markUnsyncedAfter(transaction, table, restoredTo);
    }
    // Phones cannot push these, so the pull decides which of them still exist.
    for (const table of [memberTable, reportTable]) {
      await table.purgeRecords(transaction, 'updatedAt > ?', [restoredTo]);
    }
    await writePullCursor(transaction, EPOCH);
    await writeCheckpoints(transaction, [restoredTo]);
  });

const pushAndPull = async (session, onProgress) => {
  const syncId = createId();
  let pushedCount = 0;
  let pulledCount = 0;
  const onPushed = count => {
    pushedCount += count;
    onProgress({ pushedCount, pulledCount });
  };
  const onPulled = count => {
    pulledCount += count;
    onProgress({ pushedCount, pulledCount });
  };
  const { isFullyApplied } = await pushLocalRecords(session, onPushed, syncId);
  // A duplicate of a request can apply a record that the original did not. It must be pulled.
  return pullServerRecords(
    session,
    onPulled,
    isFullyApplied ? syncId : undefined,
  );
};

/**
 * Pushes and then pulls, and returns { clockOffsetMs }. The caller runs one sync at a time.
 * onProgress receives { pushedCount, pulledCount } after each request.
 */
export const syncRecords = async (session, onProgress = () => {}) => {
  try {
    return await pushAndPull(session, onProgress);
  } catch (error) {
    if (!(error instanceof ServerRestoredError)) {
      throw error;
    }
    await prepareRecovery(session, error.restoredTo);
    return pushAndPull(session, onProgress);
  }
};
