import { memberTable } from '../Database/memberTable';
import {
  selectConflictRows,
  selectNewestConflictId,
} from '../Database/reviewQueries';
import { surveyConflictTable } from '../Database/surveyConflictTable';
import { surveyTable } from '../Database/surveyTable';
import { selectAttachments } from '../Database/syncedTables';
import { canManage } from '../Domain/Account/roles';
import { compareVersions } from '../Domain/Survey/compareVersions';
import { indexById } from '../Utils/collections';
import { UserError } from '../Utils/errors';
import { requireTemplate } from './TemplateController';

export const listConflicts = ({ database }, projectId) =>
  selectConflictRows(database, projectId);

export const findConflictId = ({ database }, surveyId) =>
  selectNewestConflictId(database, surveyId);

/** Returns a conflict compared with its survey, or null once it has been resolved. */
export const loadConflict = async ({ database }, conflictId) => {
  const conflict = await surveyConflictTable.findRecord(database, conflictId);
  if (!conflict) {
    return null;
  }
  const [{ values, ...survey }] = await surveyTable.selectByIds(database, [
    conflict.surveyId,
  ]);
  const author = await memberTable.findRecord(database, survey.authorId);
  const attachments = await selectAttachments(database, survey.id);
  return {
    id: conflict.id,
    editedAt: conflict.editedAt,
    survey,
    authorName: author?.displayName,
    attachments: indexById(attachments),
    sections: compareVersions(
      await requireTemplate(database, survey.templateId),
      { name: survey.name, values: survey.deleted ? {} : values, attachments },
      { ...conflict, attachments: [...conflict.points, ...conflict.photos] },
    ),
  };
};

/**
 * Closes a conflict, also offline. resolution is 'dismissed' or 'savedAsDraft'; for the latter,
 * the server creates the author's new draft when this change syncs.
 */
export const resolveConflict = (
  { database, user },
  { conflictId, resolution },
) =>
  database.transact(async transaction => {
    if (!canManage(user)) {
      throw new UserError('Only a manager can resolve a conflict.');
    }
    const conflict = await surveyConflictTable.findRecord(
      transaction,
      conflictId,
    );
    if (!conflict) {
      throw new UserError('This conflict has already been resolved.');
    }
    await surveyConflictTable.saveEdit(transaction, {
      ...conflict,
      resolution,
      deleted: true,
    });
  });
