import { createRecordTable } from './recordTable';

export const reportTable = createRecordTable({
  type: 'report',
  columns: ['createdAt'],
});
