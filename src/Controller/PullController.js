import { getPullPage } from '../API/SyncAPI';
import { readValue, writeValue } from '../Database/keyValueTable';
import {
  markProjectAccessLost,
  putProjectAccess,
  selectProjectAccess,
} from '../Database/projectAccessTable';
import {
  purgeSyncedProjectRows,
  selectLocalIds,
  SYNCED_TABLES,
} from '../Database/syncedTables';
import { toSyncedRecord } from '../Domain/Sync/push';
import { EPOCH } from '../Domain/Sync/timestamps';
import { groupBy } from '../Utils/collections';

const CURSOR_KEY = 'pullCursor';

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
  const knownIds = new Set(
    (await selectProjectAccess(transaction)).map(access => access.projectId),
  );
  const grantedIds = projectIds.filter(projectId => !knownIds.has(projectId));
  // A pull that starts at the epoch delivers the whole project by itself.
  await putProjectAccess(
    transaction,
    grantedIds,
    since === EPOCH ? null : EPOCH,
  );
  for (const projectId of knownIds) {
    if (!projectIds.includes(projectId)) {
      await purgeSyncedProjectRows(transaction, projectId);
      await markProjectAccessLost(transaction, projectId);
    }
  }
};

const backfillProject = async (
  { client, database },
  { projectId, backfillSince },
  onPulled,
) => {
  let since = backfillSince;
  while (since) {
    const page = await getPullPage(client, { since, projectId });
    // Access ended mid-backfill. The cursor stays, in case it returns before the next pull.
    if (!page.projectIds.includes(projectId)) {
      return;
    }
    const nextSince = page.hasMore ? page.nextSince : null;
    await database.transact(async transaction => {
      await savePulledRecords(transaction, page.records);
      await putProjectAccess(transaction, [projectId], nextSince);
    });
    onPulled(page.records.length);
    since = nextSince;
  }
};

const pullNextPage = async ({ client, database }) => {
  const since = (await readValue(database, CURSOR_KEY)) ?? EPOCH;
  const page = await getPullPage(client, { since });
  // A page and its cursor commit together, so a crash can repeat a page but never skip one.
  await database.transact(async transaction => {
    await updateProjectAccess(transaction, page.projectIds, since);
    await savePulledRecords(transaction, page.records);
    if (page.nextSince !== since) {
      await writeValue(transaction, CURSOR_KEY, page.nextSince);
    }
  });
  return page;
};

/**
 * Pulls until the phone is current, and returns how far its clock is ahead of the server's.
 * onPulled receives the record count of each page.
 */
export const pullServerRecords = async (session, onPulled) => {
  let page;
  do {
    page = await pullNextPage(session);
    onPulled(page.records.length);
  } while (page.hasMore);
  const clockOffsetMs = Date.now() - Date.parse(page.serverTime);

  for (const access of await selectProjectAccess(session.database)) {
    await backfillProject(session, access, onPulled);
  }
  return { clockOffsetMs };
};
