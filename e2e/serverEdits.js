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
 * Submits the technician's draft, or applies keptChanges to it, and then pushes an older edit with
 * conflictingChanges from a second phone. attachments are the points and photos of that edit.
 */
export const createConflict = async (
  org,
  draft,
  conflictingChanges,
  { keptChanges = { status: 'submitted' }, attachments = [] } = {},
) => {
  const api = await org.connectAs(org.technician);
  await pushEdit(api, draft, keptChanges);
  await api.client.post('/sync/push', {
    deviceId: createId(),
    records: [{ ...draft, ...conflictingChanges }, ...attachments],
  });
};
