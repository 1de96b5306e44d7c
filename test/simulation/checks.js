import isEqual from 'fast-deep-equal';
import { SYNCED_TABLES } from '../../src/Database/syncedTables';
import { groupBy } from '../../src/Utils/collections';
import { pullAllPages } from '../realServer';
import { findTokens } from './ledger';

const getKey = ({ type, id }) => `${type} ${id}`;

/** Returns a copy of the records that client's user can pull. refreshRecords returns those that changed. */
export const createServerMirror = client => {
  const records = new Map();
  let since;
  const refreshRecords = async () => {
    const { records: changedRecords, nextSince } = await pullAllPages(
      client,
      since,
    );
    since = nextSince;
    changedRecords.forEach(record => records.set(getKey(record), record));
    return changedRecords;
  };
  return { records, refreshRecords };
};

const listAttachments = (records, { values }) => [
  ...(values.location ? [records.get(`point ${values.location}`)] : []),
  ...values.photos.map(id => records.get(`photo ${id}`)),
];

/** Returns a function that fails if an approved survey, or a point or photo of it, has changed. */
export const createApprovalCheck = (mirror, ledger) => {
  const snapshots = new Map();
  return async () => {
    const changedRecords = await mirror.refreshRecords();
    for (const id of new Set(
      changedRecords.map(record => record.surveyId ?? record.id),
    )) {
      const survey = mirror.records.get(`survey ${id}`);
      if (survey?.status !== 'approved' && !snapshots.has(id)) {
        continue;
      }
      const snapshot = [survey, ...listAttachments(mirror.records, survey)];
      if (
        snapshots
          .get(id)
          ?.some((record, index) => record && !isEqual(record, snapshot[index]))
      ) {
        ledger.addFailure('approved surveys altered', id);
      }
      snapshots.set(id, snapshot);
      ledger.approvedIds.add(id);
    }
  };
};

const checkEditsKept = (records, ledger) => {
  const serverTokens = new Set([...records.values()].flatMap(findTokens));
  for (const token of ledger.savedTokens) {
    if (!serverTokens.has(token) && !ledger.withdrawnTokens.has(token)) {
      ledger.addFailure('edits lost', token);
    }
  }
};

const checkSurvey = (records, survey, ledger) => {
  if (ledger.approvedIds.has(survey.id) && survey.status !== 'approved') {
    ledger.addFailure('approved surveys altered', survey.id);
  }
  if (
    !survey.deleted &&
    listAttachments(records, survey).some(record => !record || record.deleted)
  ) {
    ledger.addFailure('edits lost', `a point or photo of ${survey.id}`);
  }
  if (
    survey.history.some(
      (event, index) => event.status === survey.history[index - 1]?.status,
    )
  ) {
    ledger.addFailure('duplicates', `a history event of ${survey.id}`);
  }
};

const checkConflictsUnique = (conflicts, surveys, ledger) => {
  const getContentJson = ({ surveyId, name, values, points, photos }) =>
    JSON.stringify([surveyId, name, values, points, photos]);
  for (const [, duplicate] of groupBy(conflicts, getContentJson).values()) {
    if (duplicate) {
      ledger.addFailure('duplicates', getKey(duplicate));
    }
  }
  const savedConflicts = conflicts.filter(
    ({ resolution }) => resolution === 'savedAsDraft',
  );
  // Phones create version 4 ids, and the server's drafts have version 5.
  const serverDrafts = surveys.filter(({ id }) => id[14] === '5');
  if (serverDrafts.length > savedConflicts.length) {
    ledger.addFailure('duplicates', 'a draft made from a conflict');
  }
};

/** Checks records, everything on the server by key, against what users did. */
export const checkServer = (records, ledger) => {
  const recordsByType = groupBy(records.values(), record => record.type);
  const surveys = recordsByType.get('survey');
  checkEditsKept(records, ledger);
  surveys.forEach(survey => checkSurvey(records, survey, ledger));
  checkConflictsUnique(
    recordsByType.get('surveyConflict') ?? [],
    surveys,
    ledger,
  );
};

/** Checks that phone holds exactly serverRecords, what its user can pull, and nothing unsynced. */
export const checkPhone = async (phone, serverRecords, ledger) => {
  const phoneRecords = new Map();
  for (const table of SYNCED_TABLES) {
    for (const record of await table.selectRecords(
      phone.session.database,
      '1',
    )) {
      phoneRecords.set(getKey(record), record);
    }
  }
  for (const key of new Set([
    ...phoneRecords.keys(),
    ...serverRecords.keys(),
  ])) {
    // A record that a phone created has no orgId there.
    const record = { orgId: phone.user.orgId, ...phoneRecords.get(key) };
    const expected = {
      ...record,
      ...serverRecords.get(key),
      syncState: 'synced',
    };
    if (!serverRecords.has(key) || !isEqual(record, expected)) {
      ledger.addFailure(
        'records that differ between a phone and the server',
        `${key} of ${phone.user.email}`,
      );
    }
  }
};
