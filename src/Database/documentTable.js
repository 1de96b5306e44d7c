import { createRecordTable } from './recordTable';

export const documentTable = createRecordTable({
  type: 'document',
  columns: ['name', 'mediaId', 'remotePath'],
});
