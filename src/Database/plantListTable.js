import { createRecordTable } from './recordTable';

/** The server's announcements of imported lists. speciesTable holds the downloaded species. */
export const plantListTable = createRecordTable({
  type: 'plantList',
  columns: ['edition'],
});

export const selectAnnouncedLists = async executor => {
  const records = await plantListTable.selectRecords(
    executor,
    'deleted = 0 ORDER BY id',
  );
  return records.map(({ id, edition, regions, speciesCount }) => ({
    id,
    edition,
    regions,
    speciesCount,
  }));
};
