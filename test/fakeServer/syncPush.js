import { MAX_BATCH_RECORD_COUNT } from '../../src/Domain/Sync/push';
import { HttpError } from './httpAdapter';
import { reconcileSurveys } from './syncConflicts';
import {
  checkPermission,
  hasSameContent,
  PUSH_RULES,
  RecordRejectedError,
  validateRecord,
} from './syncGuards';

const PUSH_ORDER = Object.keys(PUSH_RULES);

/** Returns { status, superseded }: the newer version wins, and the other one is kept. */
const resolveRecord = (context, row, incoming) => {
  const stored = row?.record;
  const isSameDevice = row?.deviceId === context.deviceId;
  const isSameContent = stored && hasSameContent(stored, incoming);
  if (
    isSameDevice &&
    isSameContent &&
    stored.updatedAt === incoming.updatedAt
  ) {
    return { status: 'unchanged' };
  }
  checkPermission(context, stored, incoming);
  if (!stored) {
    return { status: 'applied' };
  }
  const incomingBase = incoming.baseUpdatedAt ?? '';
  const storedBase = row.baseUpdatedAt ?? '';
  const isAllowed =
    PUSH_RULES[incoming.type].canReplace?.(context, stored, incoming) ?? true;
  if (isAllowed && incoming.updatedAt > stored.updatedAt) {
    const isDescendant =
      incomingBase === stored.updatedAt ||
      (isSameDevice && incomingBase === storedBase);
    return {
      status: 'applied',
      superseded: isDescendant || isSameContent ? null : stored,
    };
  }
  const isAncestor =
    isSameDevice &&
    incoming.updatedAt < stored.updatedAt &&
    incomingBase <= storedBase;
  if (isAncestor || (isSameContent && stored.deleted === incoming.deleted)) {
    return { status: 'unchanged' };
  }
  return { status: 'conflict', superseded: incoming };
};

const pushRecord = (context, incoming) => {
  const { store, deviceId, syncId } = context;
  validateRecord(incoming);
  const row = store.findRow(incoming.type, incoming.id);
  const stored = row?.record;
  const resolution = resolveRecord(context, row, incoming);
  context.resolutions.push({ ...resolution, stored, incoming });
  if (resolution.status !== 'applied') {
    return { status: resolution.status, record: stored };
  }
  const serverFields = {
    ...PUSH_RULES[incoming.type].assignFields?.(context, stored, incoming),
    ...('mediaId' in incoming && {
      remotePath: store.findRemotePath(incoming),
    }),
  };
  const { baseUpdatedAt, ...record } = incoming;
  store.putRow({
    record: { ...record, ...serverFields },
    deviceId,
    syncId,
    baseUpdatedAt,
  });
  return { status: 'applied', serverFields };
};

/** Applies a push to store, and returns one result for each of records. */
export const applyPush = ({ store, user, deviceId, syncId }, records) => {
  if (records.length > MAX_BATCH_RECORD_COUNT) {
    throw new HttpError(
      413,
      `A push can hold at most ${MAX_BATCH_RECORD_COUNT} records.`,
    );
  }
  const context = { store, user, deviceId, syncId, resolutions: [] };
  const getRank = ([, record]) => PUSH_ORDER.indexOf(record?.type);
  const entries = [...records.entries()].sort(
    (first, second) => getRank(first) - getRank(second),
  );
  const results = [];
  for (const [index, record] of entries) {
    try {
      results[index] = pushRecord(context, record);
    } catch (error) {
      if (!(error instanceof RecordRejectedError)) {
        throw error;
      }
      results[index] = { status: 'rejected', reason: error.message };
    }
  }
  reconcileSurveys(context);
  return results;
};
