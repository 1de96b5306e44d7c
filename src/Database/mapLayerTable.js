import { createRecordTable } from './recordTable';

export const mapLayerTable = createRecordTable({
  type: 'mapLayer',
  columns: ['name', 'mediaId', 'remotePath'],
});

export const selectProjectLayers = (executor, projectId) =>
  mapLayerTable.selectRecords(
    executor,
    'projectId = ? AND deleted = 0 ORDER BY name COLLATE NOCASE, id',
    [projectId],
  );
