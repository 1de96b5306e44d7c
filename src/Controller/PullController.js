import {
  advanceBackfill,
  markProjectAccessLost,
  putProjectAccess,
  selectHeldProjectIds,
  selectProjectAccess,
} from '../Database/projectAccessTable';
import { purgeSyncedProjectRows } from '../Database/projectRows';
import { selectLocalIds, SYNCED_TABLES } from '../Database/syncedTables';
import {
  readCheckpoints,
  readPullCursor,
  writeCheckpoints,
  writePullCursor,
} from '../Database/syncState';
import { createCheckpointTracker } from '../Domain/Sync/checkpoints';
import { toSyncedRecord } from '../Domain/Sync/push';
import { EPOCH } from '../Domain/Sync/timestamps';
import { groupBy } from '../Utils/collections';
import { createPageReader } from './PullPageController';

/** Stores pulled records, except over a row with an unsynced edit. */
const savePulledRecords = async (transaction, records) => {
  const recordsByType = groupBy(records, record => record.type);
  for (const table of SYNCED_TABLES) {
    const tableRecords = recordsByType.get(table.type) ?? [];
    const localIds = await selectLocalIds(
      transaction,
      table,
      tableRecords.map(record => record.id),
    );
    await table.putRecords(
      transaction,
      tableRecords
        .filter(record => !localIds.has(record.id))
        .map(toSyncedRecord),
    );
  }
};

/** Schedules a backfill of each new project, and removes each one that the user has lost. */
const updateProjectAccess = async (transaction, projectIds, since) => {
  const knownIds = (await selectProjectAccess(transaction)).map(
    access => access.projectId,
  );
  const grantedIds = projectIds.filter(
    projectId => !knownIds.includes(projectId),
  );
  // A pull that starts at the epoch delivers the whole project by itself.
  await putProjectAccess(
    transaction,
    grantedIds,
    since === EPOCH ? null : EPOCH,
  );
  for (const projectId of await selectHeldProjectIds(transaction)) {
    if (!projectIds.includes(projectId)) {
      await purgeSyncedProjectRows(transaction, projectId);
      await markProjectAccessLost(transaction, projectId);
    }
  }
};

/**
 * Stores every page of query in order, and returns the last. saveCursor(transaction, page) commits
 * with the page's records, so a crash can repeat a page but never skip one.
 */
const pullPages = async (session, { query, saveCursor, onPulled }) => {
  const { database } = session;
  const checkpointTracker = createCheckpointTracker(
    await readCheckpoints(database),
  );
  const readPage = createPageReader(session, query, checkpointTracker);
  const pullPage = async since => {
    const page = await readPage(since);
    await database.transact(async transaction => {
      await saveCursor(transaction, page);
      await savePulledRecords(transaction, page.records);
      await writeCheckpoints(transaction, checkpointTracker.getCheckpoints());
    });
    onPulled(page.records.length);
    return page;
  };

  let page = await pullPage(query.since);
  while (page.hasMore) {
    page = await pullPage(page.nextSince);
  }
  return page;
};

const saveMainCursor = async (
  transaction,
  { since, nextSince, projectIds },
) => {
  await updateProjectAccess(transaction, projectIds, since);
  // A cursor that was reset while the page was in flight stays reset.
  if (nextSince !== since && (await readPullCursor(transaction)) === since) {
    await writePullCursor(transaction, nextSince);
  }
};

const backfillProject = (session, { projectId, backfillSince }, onPulled) => {
  const saveCursor = async (
    transaction,
    { since, nextSince, hasMore, projectIds },
  ) => {
    // If access ended mid-backfill the cursor stays, in case it returns before the next pull.
    if (projectIds.includes(projectId)) {
      await advanceBackfill(transaction, projectId, {
        since,
        nextSince: hasMore ? nextSince : null,
      });
    }
  };
  return pullPages(session, {
    query: { since: backfillSince, projectId },
    saveCursor,
    onPulled,
  });
};

/**
 * Pulls until the phone is current, and returns how far its clock is ahead of the server's.
 * onPulled receives the record count of each page. The server omits what was pushed with syncId.
 */
export const pullServerRecords = async (session, onPulled, syncId) => {
  const { serverTime } = await pullPages(session, {
    query: { since: await readPullCursor(session.database), syncId },
    saveCursor: saveMainCursor,
    onPulled,
  });
  const clockOffsetMs = Date.now() - Date.parse(serverTime);

  for (const access of await selectProjectAccess(session.database)) {
    if (access.backfillSince) {
      await backfillProject(session, access, onPulled);
    }
  }
  return { clockOffsetMs };
};
