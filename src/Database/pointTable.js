import { createRecordTable } from './recordTable';

export const pointTable = createRecordTable({
  type: 'point',
  columns: ['surveyId', 'lat', 'lon'],
});
