import { EPOCH } from '../Domain/Sync/timestamps';
import { replaceRows } from './sql';

/**
 * Returns [{ projectId, backfillSince }] for the projects that the server last said the user can
 * access. backfillSince is the cursor of an unfinished backfill, or null.
 */
export const selectProjectAccess = executor =>
  executor.execute(
    'SELECT projectId, backfillSince FROM projectAccess WHERE isLost = 0',
  );

/** Returns the ids of the projects that this phone has had access to and has not removed. */
export const selectHeldProjectIds = async executor => {
  const rows = await executor.execute(
    `SELECT projectId FROM projectAccess WHERE isLost = 0
     UNION SELECT id FROM project WHERE baseUpdatedAt IS NOT NULL`,
  );
  return rows.map(row => row.projectId);
};

export const putProjectAccess = (transaction, projectIds, backfillSince) =>
  replaceRows(
    transaction,
    'projectAccess',
    ['projectId', 'backfillSince'],
    projectIds.map(projectId => [projectId, backfillSince]),
  );

/** Has the next pull download a project again. A lost project stays lost. */
export const restartBackfill = (transaction, projectId) =>
  transaction.execute(
    'UPDATE projectAccess SET backfillSince = ? WHERE projectId = ?',
    [EPOCH, projectId],
  );

/** Moves a backfill's cursor from since to nextSince, unless it has been restarted meanwhile. */
export const advanceBackfill = (transaction, projectId, { since, nextSince }) =>
  transaction.execute(
    'UPDATE projectAccess SET backfillSince = ? WHERE projectId = ? AND backfillSince = ?',
    [nextSince, projectId, since],
  );

export const markProjectAccessLost = (transaction, projectId) =>
  replaceRows(
    transaction,
    'projectAccess',
    ['projectId', 'isLost'],
    [[projectId, 1]],
  );

export const selectLostProjectIds = async executor => {
  const rows = await executor.execute(
    'SELECT projectId FROM projectAccess WHERE isLost = 1',
  );
  return rows.map(row => row.projectId);
};
