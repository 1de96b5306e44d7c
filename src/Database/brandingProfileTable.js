import { createRecordTable } from './recordTable';

export const brandingProfileTable = createRecordTable({
  type: 'brandingProfile',
  columns: ['name', 'mediaId', 'remotePath'],
});
