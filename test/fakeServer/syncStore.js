import isEqual from 'fast-deep-equal';
import { EPOCH } from '../../src/Domain/Sync/timestamps';

const PAGE_SIZE = 500;

/** One organization's records, with the push and pull rules of docs/sync.md. */
export const createSyncStore = (rows = []) => {
  let lastSyncedAt = Math.max(0, ...rows.map(row => row.syncedAt));
  const findRow = ({ type, id }) =>
    rows.find(({ record }) => record.type === type && record.id === id);
  const listRecords = type =>
    rows.map(row => row.record).filter(record => record.type === type);

  const putRecord = (record, deviceId = null) => {
    const row = findRow(record);
    if (row) {
      rows.splice(rows.indexOf(row), 1);
    }
    lastSyncedAt = Math.max(lastSyncedAt + 1, Date.now());
    rows.push({ record, deviceId, syncedAt: lastSyncedAt });
  };

  const listProjectIds = user =>
    listRecords('project')
      .filter(
        project =>
          !project.deleted &&
          (user.role === 'admin' || project.memberIds.includes(user.id)),
      )
      .map(project => project.id);

  const pushRecord = (deviceId, incoming) => {
    const stored = findRow(incoming)?.record;
    if (
      !stored ||
      (stored.status !== 'approved' && incoming.updatedAt > stored.updatedAt)
    ) {
      putRecord(incoming, deviceId);
      return { status: 'applied', serverFields: {} };
    }
    return {
      status: isEqual(stored.values, incoming.values)
        ? 'unchanged'
        : 'conflict',
      record: stored,
    };
  };

  const pushRecords = (user, { deviceId, records }) => ({
    results: records.map(record => pushRecord(deviceId, record)),
  });

  const pullRecords = (
    user,
    { since = EPOCH, projectId, limit = PAGE_SIZE },
  ) => {
    const projectIds = listProjectIds(user);
    const isVisible = record => {
      const recordProjectId =
        record.type === 'project' ? record.id : record.projectId;
      if (!recordProjectId) {
        return (
          !projectId &&
          (record.type !== 'favorite' || record.userId === user.id)
        );
      }
      return (
        projectIds.includes(recordProjectId) &&
        (!projectId || projectId === recordProjectId)
      );
    };
    const changedRows = rows.filter(
      row => row.syncedAt > Date.parse(since) && isVisible(row.record),
    );
    const page = changedRows.slice(0, limit);
    return {
      records: page.map(row => row.record),
      nextSince:
        page.length > 0 ? new Date(page.at(-1).syncedAt).toISOString() : since,
      hasMore: changedRows.length > limit,
      projectIds,
      serverTime: new Date().toISOString(),
    };
  };

  return {
    rows,
    listRecords,
    putRecord,
    listProjectIds,
    pushRecords,
    pullRecords,
  };
};
