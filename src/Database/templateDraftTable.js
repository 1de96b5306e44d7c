import { replaceRows } from './sql';

// The template builder's unfinished edits, at most one for each family. They never sync.

/** Returns a summary of each draft, last edited first. */
export const selectDrafts = executor =>
  executor.execute(
    'SELECT familyId, name, updatedAt FROM templateDraft ORDER BY updatedAt DESC',
  );

export const readDraft = async (executor, familyId) => {
  const [row] = await executor.execute(
    'SELECT data FROM templateDraft WHERE familyId = ?',
    [familyId],
  );
  return row ? JSON.parse(row.data) : null;
};

export const writeDraft = (transaction, draft) =>
  replaceRows(
    transaction,
    'templateDraft',
    ['familyId', 'name', 'updatedAt', 'data'],
    [
      [
        draft.familyId,
        draft.name,
        new Date().toISOString(),
        JSON.stringify(draft),
      ],
    ],
  );

export const deleteDraft = async (transaction, familyId) => {
  await transaction.execute('DELETE FROM templateDraft WHERE familyId = ?', [
    familyId,
  ]);
  transaction.markChanged('templateDraft');
};
