import { getPullPage } from '../API/SyncAPI';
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
  readCheckpoint,
  readPullCursor,
  writeCheckpoint,
  writePullCursor,
} from '../Database/syncState';
import { toSyncedRecord } from '../Domain/Sync/push';
import { createRequestSizer } from '../Domain/Sync/requestSize';
import { EPOCH } from '../Domain/Sync/timestamps';
import { groupBy } from '../Utils/collections';

const MAX_PAGE_RECORD_COUNT = 1000;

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
 * Pulls every page of query, requesting each while the previous one is stored, and returns the
 * last. saveCursor(transaction, page) commits with the page's records, so a crash can repeat a
 * page but never skip one.
 */
const pullPages = async (
  { client, database },
  { query, saveCursor, onPulled },
) => {
  const sizer = createRequestSizer(MAX_PAGE_RECORD_COUNT);
  const requestPage = async (since, checkpoint) => {
    const params = { ...query, since, checkpoint, limit: sizer.getSize() };
    return {
      since,
      ...(await sizer.measureRequest(getPullPage(client, params))),
    };
  };
  const savePage = async page => {
    await database.transact(async transaction => {
      await saveCursor(transaction, page);
      await savePulledRecords(transaction, page.records);
      await writeCheckpoint(transaction, page.checkpoint);
    });
    onPulled(page.records.length);
  };

  let page = await requestPage(query.since, await readCheckpoint(database));
  while (page.hasMore) {
    [page] = await Promise.all([
      requestPage(page.nextSince, page.checkpoint),
      savePage(page),
    ]);
  }
  await savePage(page);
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
