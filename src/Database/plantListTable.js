import { createRecordTable } from './recordTable';

/** The server's announcements of imported lists. speciesTable holds the downloaded species. */
export const plantListTable = createRecordTable({
  type: 'plantList',
  columns: ['edition'],
});
