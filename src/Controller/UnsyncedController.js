import { documentTable } from '../Database/documentTable';
import { mapLayerTable } from '../Database/mapLayerTable';
import {
  restartBackfill,
  selectLostProjectIds,
} from '../Database/projectAccessTable';
import { hasLocalChildren, purgeProjectRows } from '../Database/projectRows';
import { surveyTable } from '../Database/surveyTable';
import {
  ATTACHMENT_TABLES,
  selectAttachments,
  TABLES_BY_TYPE,
} from '../Database/syncedTables';
import { replaceDeviceId, writePullCursor } from '../Database/syncState';
import { selectUnsyncedRows } from '../Database/unsyncedQueries';
import { copyToProject } from '../Domain/Sync/copyToProject';
import { toSyncedRecord } from '../Domain/Sync/push';
import { EPOCH } from '../Domain/Sync/timestamps';
import { groupBy, indexById } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { listProjects, requireProject } from './ProjectController';

/**
 * Returns the work that is only on this phone: [{ id, name, project?, records, rejectedRecord? }].
 * A survey and its points and photos form one item.
 */
export const listUnsyncedItems = async session => {
  const projects = indexById(await listProjects(session));
  const rows = await selectUnsyncedRows(session.database);
  return [...groupBy(rows, row => row.ownerId)].map(([id, records]) => ({
    id,
    name: records[0].type === 'favorite' ? 'Favorites' : records[0].name,
    project: projects[records[0].projectId],
    records,
    rejectedRecord: records.find(record => record.syncError),
  }));
};

/** Returns the user's surveys, documents and layers in a project, and the surveys' attachments. */
const selectAuthoredRecords = async (transaction, user, projectId) => {
  const records = [];
  for (const table of [documentTable, mapLayerTable, surveyTable]) {
    const tableRecords = await table.selectRecords(
      transaction,
      'projectId = ? AND deleted = 0',
      [projectId],
    );
    for (const record of tableRecords.filter(
      ({ authorId }) => authorId === user.id,
    )) {
      records.push(
        record,
        ...(await selectAttachments(transaction, record.id)),
      );
    }
  }
  return records;
};

/**
 * Moves the user's unsynced surveys, documents and layers out of a project that was deleted or
 * that they were removed from, and removes that project from the phone. Returns { surveyCount }.
 */
export const moveUnsyncedWork = (
  { database, user },
  { sourceProjectId, targetProjectId },
) =>
  database.transact(async transaction => {
    const lostIds = await selectLostProjectIds(transaction);
    if (!lostIds.includes(sourceProjectId)) {
      throw new UserError(
        'You have access to this project again, so its work will sync.',
      );
    }
    if (lostIds.includes(targetProjectId)) {
      throw new UserError('Choose a project that you are a member of.');
    }
    await requireProject(transaction, targetProjectId);
    const copies = copyToProject(
      await selectAuthoredRecords(transaction, user, sourceProjectId),
      targetProjectId,
    );
    for (const copy of copies) {
      await TABLES_BY_TYPE[copy.type].saveEdit(transaction, copy);
    }
    await purgeProjectRows(transaction, sourceProjectId);
    await replaceDeviceId(transaction);
    return {
      surveyCount: copies.filter(({ type }) => type === 'survey').length,
    };
  });

const checkTemplateUnused = async (transaction, templateId) => {
  const [survey] = await surveyTable.selectRecords(
    transaction,
    'templateId = ? AND deleted = 0 LIMIT 1',
    [templateId],
  );
  if (survey) {
    throw new UserError(
      `${survey.name} uses this form, so it cannot be discarded.`,
    );
  }
};

const removeLocalRecord = async (transaction, record) => {
  const { type, id } = record;
  const table = TABLES_BY_TYPE[type];
  if (type === 'template') {
    await checkTemplateUnused(transaction, id);
  }
  if (type === 'project' && (await hasLocalChildren(transaction, id))) {
    // The row keeps the project's work reachable until a pull replaces it or marks it as lost.
    await table.putRecords(transaction, [toSyncedRecord(record)]);
    return;
  }
  await table.purgeRecords(transaction, 'id = ?', [id]);
  for (const attachmentTable of ATTACHMENT_TABLES) {
    await attachmentTable.purgeRecords(transaction, 'surveyId = ?', [id]);
  }
};

/**
 * Drops a change that the server rejected; a survey takes its points and photos with it. The next
 * sync downloads the server's version, if there is one.
 */
export const discardRejectedChange = ({ database }, { type, id }) =>
  database.transact(async transaction => {
    const [record] = await TABLES_BY_TYPE[type].selectByIds(transaction, [id]);
    if (!record?.syncError) {
      throw new UserError(
        'Only a change that the server did not accept can be discarded.',
      );
    }
    await removeLocalRecord(transaction, record);
    const projectId = type === 'project' ? id : record.projectId;
    if (projectId) {
      await restartBackfill(transaction, projectId);
    } else {
      await writePullCursor(transaction, EPOCH);
    }
    await replaceDeviceId(transaction);
    transaction.markLocalEdit();
  });
