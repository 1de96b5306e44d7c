import { countLocalRecords, SYNCED_TABLES } from '../Database/syncedTables';
import { sumBy } from '../Utils/collections';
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

/**
 * Pushes and then pulls, and returns { clockOffsetMs }. The caller runs one sync at a time.
 * onProgress receives { pushedCount, pulledCount } after each request.
 */
export const syncRecords = async (session, onProgress = () => {}) => {
  let pushedCount = 0;
  let pulledCount = 0;
  await pushLocalRecords(session, count => {
    pushedCount += count;
    onProgress({ pushedCount, pulledCount });
  });
  return pullServerRecords(session, count => {
    pulledCount += count;
    onProgress({ pushedCount, pulledCount });
  });
};
