import { createRecordTable } from './recordTable';

export const favoriteTable = createRecordTable({
  type: 'favorite',
  columns: ['speciesId'],
});

export const selectFavoriteSpeciesIds = async executor => {
  const rows = await executor.execute(
    'SELECT DISTINCT speciesId FROM favorite WHERE deleted = 0',
  );
  return rows.map(row => row.speciesId);
};
