import { createId } from '../../Utils/ids';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** A review belongs to the original, so a returned or approved survey's copy is a draft. */
const clearReview = survey => ({
  ...survey,
  status: survey.status === 'submitted' ? 'submitted' : 'draft',
  reviewComment: '',
  history: [],
});

/**
 * Returns copies of records in another project. They have new ids, because the server may hold
 * the originals, and their references to each other follow.
 */
export const copyToProject = (records, projectId) => {
  const newIds = new Map(records.map(record => [record.id, createId()]));
  return records.map(record => {
    const json = JSON.stringify({ ...record, projectId });
    const copy = JSON.parse(
      json.replace(UUID_PATTERN, id => newIds.get(id) ?? id),
    );
    return copy.type === 'survey'
      ? clearReview(copy)
      : { ...copy, mediaId: record.mediaId };
  });
};
