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

export const markProjectAccessLost = async (transaction, projectId) => {
  await transaction.execute(
    'UPDATE projectAccess SET isLost = 1 WHERE projectId = ?',
    [projectId],
  );
  transaction.markChanged('projectAccess');
};

export const selectLostProjectIds = async executor => {
  const rows = await executor.execute(
    'SELECT projectId FROM projectAccess WHERE isLost = 1',
  );
  return rows.map(row => row.projectId);
};
