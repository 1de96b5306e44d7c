import { calculateUpdatedAt } from '../src/Domain/Sync/timestamps';
import { createId } from '../src/Utils/ids';

/** Applies changes to record on the server, and returns the new version. */
export const pushEdit = async (api, record, changes) => {
  const edited = {
    ...record,
    ...changes,
    updatedAt: calculateUpdatedAt(record.updatedAt),
    baseUpdatedAt: record.updatedAt,
  };
  await api.pushRecords([edited]);
  return edited;
};

/** Submits the technician's draft, then pushes older changes and attachments from a second phone. */
export const createConflict = async (org, draft, changes, attachments = []) => {
  const api = await org.connectAs(org.technician);
  await pushEdit(api, draft, { status: 'submitted' });
  await api.client.post('/sync/push', {
    deviceId: createId(),
    records: [{ ...draft, ...changes }, ...attachments],
  });
};
