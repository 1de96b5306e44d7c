import {
  selectAttachmentStates,
  TABLES_BY_TYPE,
} from '../Database/syncedTables';

const saveAttachment = async (transaction, survey, changes) => {
  const table = TABLES_BY_TYPE[changes.type];
  const [stored] = await table.selectByIds(transaction, [changes.id]);
  await table.saveEdit(transaction, {
    ...stored,
    ...changes,
    surveyId: survey.id,
    projectId: survey.projectId,
  });
};

/**
 * Saves attachments, each { type, id } with the keys that changed. Then deletes each point and
 * photo that values no longer lists, and restores each one that it lists again after an undo.
 */
export const saveAttachments = async (
  transaction,
  { survey, values, attachments },
) => {
  for (const attachment of attachments) {
    await saveAttachment(transaction, survey, attachment);
  }
  const states = await selectAttachmentStates(transaction, survey.id);
  const valuesJson = states.length > 0 ? JSON.stringify(values) : '';
  for (const { type, id, deleted } of states) {
    const isListed = valuesJson.includes(id);
    if (isListed === Boolean(deleted)) {
      await saveAttachment(transaction, survey, {
        type,
        id,
        deleted: !isListed,
      });
    }
  }
};
