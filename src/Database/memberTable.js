import { createRecordTable } from './recordTable';

export const memberTable = createRecordTable({
  type: 'member',
  columns: ['displayName'],
});

export const selectMembers = executor =>
  memberTable.selectRecords(
    executor,
    'deleted = 0 ORDER BY displayName COLLATE NOCASE',
  );
