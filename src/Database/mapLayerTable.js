import { createRecordTable } from './recordTable';

export const mapLayerTable = createRecordTable({
  type: 'mapLayer',
  columns: ['name', 'mediaId', 'remotePath'],
});
