import { createRecordTable } from './recordTable';

export const surveyConflictTable = createRecordTable({
  type: 'surveyConflict',
  columns: ['surveyId'],
});
