import { calculateUpdatedAt } from '../src/Domain/Sync/timestamps';
import { createId } from '../src/Utils/ids';

export const editRecord = (record, changes) => ({
  ...record,
  ...changes,
  updatedAt: calculateUpdatedAt(record.updatedAt),
  baseUpdatedAt: record.updatedAt,
});

/** Applies changes to record on the server, and returns the new version. */
export const pushEdit = async (api, record, changes) => {
  const edited = editRecord(record, changes);
  await api.pushRecords([edited]);
  return edited;
};

/**
 * Pushes the technician's draft with status, and then an older edit with conflictingChanges and
 * attachments from a second phone. Returns the version that the server keeps.
 */
export const createConflict = async (
  org,
  draft,
  conflictingChanges,
  { status = 'submitted', attachments = [] } = {},
) => {
  const api = await org.connectAs(org.technician);
  const kept = await pushEdit(api, draft, { status });
  await api.client.post('/sync/push', {
    deviceId: createId(),
    records: [{ ...draft, ...conflictingChanges }, ...attachments],
  });
  return kept;
};
