import { selectUnsyncedRows } from '../Database/unsyncedQueries';
import { groupBy, indexById } from '../Utils/collections';
import { listProjects } from './ProjectController';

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
