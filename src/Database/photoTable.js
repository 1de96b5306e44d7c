import { createRecordTable } from './recordTable';

export const photoTable = createRecordTable({
  type: 'photo',
  columns: ['surveyId', 'mediaId', 'remotePath'],
});
