import { createRecordTable } from './recordTable';

export const projectTable = createRecordTable({
  type: 'project',
  columns: ['name', 'status'],
  getColumnValues: project => ({ ...project, projectId: project.id }),
});

/** Returns the active projects and then the archived ones, each by name. */
export const selectProjects = executor =>
  projectTable.selectRecords(
    executor,
    'deleted = 0 ORDER BY status, name COLLATE NOCASE',
  );
