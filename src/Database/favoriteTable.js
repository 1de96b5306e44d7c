import { createRecordTable } from './recordTable';

export const favoriteTable = createRecordTable({
  type: 'favorite',
  columns: ['speciesId'],
});
