import { isAdmin } from '../../src/Domain/Account/roles';
import { EPOCH } from '../../src/Domain/Sync/timestamps';
import { applyPush } from './syncPush';

const DEFAULT_PAGE_SIZE = 500;
const RECORDS_PER_CURSOR = 500;

const formatStamp = stamp => new Date(stamp).toISOString();

const hasSameFile = (first, second) =>
  Boolean(first.mediaId) &&
  first.mediaId === second.mediaId &&
  (first.projectId ?? null) === (second.projectId ?? null);

const pullPage = (
  store,
  user,
  {
    since = EPOCH,
    until = store.getCheckpoint(),
    projectId,
    syncId,
    limit = DEFAULT_PAGE_SIZE,
  },
) => {
  const projectIds = store.listProjectIds(user);
  const isVisible = record => {
    const recordProjectId =
      record.type === 'project' ? record.id : record.projectId;
    if (!recordProjectId) {
      return (
        !projectId && (record.type !== 'favorite' || record.userId === user.id)
      );
    }
    return (
      projectIds.includes(recordProjectId) &&
      (!projectId || projectId === recordProjectId)
    );
  };
  const changedRows = store.rows.filter(
    row =>
      row.syncedAt > Date.parse(since) &&
      row.syncedAt <= Date.parse(until) &&
      isVisible(row.record) &&
      (!syncId || row.syncId !== syncId),
  );
  const page = changedRows.slice(0, limit);
  const checkpoint = store.getCheckpoint();
  const nextSince =
    changedRows.length > limit ? formatStamp(page.at(-1).syncedAt) : until;
  return {
    records: page.map(row => row.record),
    nextSince,
    hasMore: nextSince < checkpoint,
    laterCursors: changedRows
      .slice(limit)
      .filter((row, index) => (index + 1) % RECORDS_PER_CURSOR === 0)
      .map(row => formatStamp(row.syncedAt)),
    projectIds,
    checkpoint,
    serverTime: new Date().toISOString(),
  };
};

const formatLines = page => {
  const valuesLines = page.records.map(({ type, values }) =>
    type === 'survey' ? JSON.stringify(values) : '',
  );
  const records = page.records.map(record =>
    record.type === 'survey' ? { ...record, values: undefined } : record,
  );
  return [...valuesLines, JSON.stringify({ ...page, records })].join('\n');
};

/**
 * One organization's records, with the push and pull rules of docs/sync.md. It has no backups, and
 * so no receipts. rows, in stamp order, is its whole state except for uploaded files.
 */
export const createSyncStore = (rows = []) => {
  const files = [];
  const getLastStamp = () => rows.at(-1)?.syncedAt ?? 0;
  const findRow = (type, id) =>
    rows.find(({ record }) => record.id === id && record.type === type);
  const listRecords = type =>
    rows.map(row => row.record).filter(record => record.type === type);

  /** Stores and stamps changes.record. The row keeps its other keys, except syncId. */
  const putRow = changes => {
    const syncedAt = Math.max(getLastStamp() + 1, Date.now());
    const row = findRow(changes.record.type, changes.record.id);
    if (row) {
      rows.splice(rows.indexOf(row), 1);
    }
    rows.push({ ...row, syncId: null, ...changes, syncedAt });
  };

  const store = {
    rows,
    findRow,
    putRow,
    listRecords,
    findRecord: (type, id) => findRow(type, id)?.record,
    getCheckpoint: () => formatStamp(getLastStamp()),

    /** Stores record as it is, without any rule. */
    putRecord: (record, deviceId = null) => putRow({ record, deviceId }),

    listProjectIds: user =>
      listRecords('project')
        .filter(
          project =>
            !project.deleted &&
            (isAdmin(user) || project.memberIds.includes(user.id)),
        )
        .map(project => project.id),

    findRemotePath: record =>
      [...files, ...listRecords(record.type)].find(
        owner => owner.remotePath && hasSameFile(owner, record),
      )?.remotePath ?? null,

    /** Registers file, { mediaId, projectId, remotePath }, and links the records that own it. */
    linkMedia: file => {
      files.push(file);
      for (const { record } of rows.filter(row =>
        hasSameFile(file, row.record),
      )) {
        putRow({ record: { ...record, remotePath: file.remotePath } });
      }
    },

    pushRecords: (user, { deviceId, records }, { syncId } = {}) => ({
      results: applyPush({ store, user, deviceId, syncId }, records),
      checkpoint: store.getCheckpoint(),
    }),

    pullRecords: (user, params) => {
      const page = pullPage(store, user, params);
      return params.format === 'lines' ? formatLines(page) : page;
    },
  };
  return store;
};
