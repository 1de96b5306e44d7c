import { resolveConflict } from '../../src/Controller/ConflictController';
import {
  requireProject,
  updateProject,
} from '../../src/Controller/ProjectController';
import { reviewSurveys } from '../../src/Controller/SurveyController';
import {
  discardRejectedChange,
  moveUnsyncedWork,
} from '../../src/Controller/UnsyncedController';
import { selectLostProjectIds } from '../../src/Database/projectAccessTable';
import { setIncluded } from '../../src/Utils/collections';
import {
  addPhoto,
  deleteDraft,
  editCaption,
  editRemarks,
  recordPoint,
  submitSurvey,
} from './editActions';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_OFFSETS_MS = [
  0,
  0,
  -10 * MINUTE_MS,
  DAY_MS,
  -DAY_MS,
  3000 * DAY_MS,
  -3000 * DAY_MS,
];

const selectIds = async ({ session }, source) =>
  (await session.database.execute(`SELECT id FROM ${source} LIMIT 10`)).map(
    row => row.id,
  );

const startSync = async (phone, { ledger }) => {
  await phone.startSync();
  ledger.countEvent('syncs');
};

const killDuringSync = async (phone, { random, ledger }) => {
  await phone.startSync();
  const { device } = phone.session;
  device.remainingStatementCount = Math.min(
    device.remainingStatementCount,
    random.drawInteger(80),
  );
  ledger.countEvent('app kills');
};

const changeClock = async (phone, { random, ledger }) => {
  phone.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
  ledger.countEvent('clock jumps');
};

const reviewSubmissions = async (phone, { random }) => {
  for (const id of await selectIds(
    phone,
    "survey WHERE status = 'submitted' AND syncState = 'synced'",
  )) {
    await reviewSurveys(phone.session, {
      surveyIds: [id],
      status: random.pickItem(['approved', 'returned']),
    });
  }
};

const resolveConflicts = async (phone, { random }) => {
  for (const conflictId of await selectIds(
    phone,
    'surveyConflict WHERE deleted = 0',
  )) {
    const resolution = random.drawBoolean(0.05) ? 'savedAsDraft' : 'dismissed';
    await resolveConflict(phone.session, { conflictId, resolution });
  }
};

/** Adds or removes a member of any project but the first, which everyone keeps. */
const changeMembership = async (
  { session },
  { random, ledger, projects, team },
) => {
  if (session.user.role !== 'admin') {
    return;
  }
  const { id, memberIds } = await requireProject(
    session.database,
    random.pickItem(projects.slice(1)).id,
  );
  const memberId = random.pickItem(Object.values(team)).id;
  await updateProject(session, {
    id,
    memberIds: setIncluded(memberIds, memberId, !memberIds.includes(memberId)),
  });
  ledger.countEvent('membership changes');
};

export const moveLostProjectWork = async (phone, { ledger, projects }) => {
  phone.openForm = null;
  for (const sourceProjectId of await selectLostProjectIds(
    phone.session.database,
  )) {
    const { surveyCount } = await moveUnsyncedWork(phone.session, {
      sourceProjectId,
      targetProjectId: projects[0].id,
    });
    if (surveyCount > 0) {
      ledger.countEvent('moves out of a lost project');
    }
  }
};

const discardRejectedReviews = async (phone, { ledger }) => {
  for (const id of await selectIds(
    phone,
    `survey WHERE syncError IS NOT NULL AND authorId != '${phone.user.id}'`,
  )) {
    await discardRejectedChange(phone.session, { type: 'survey', id });
    ledger.countEvent('discarded changes');
  }
};

const ACTION_WEIGHTS = [
  [editRemarks, 300],
  [editCaption, 40],
  [addPhoto, 10],
  [recordPoint, 4],
  [startSync, 24],
  [killDuringSync, 3],
  [submitSurvey, 5],
  [reviewSubmissions, 6],
  [resolveConflicts, 6],
  [changeMembership, 6],
  [changeClock, 2],
  [moveLostProjectWork, 2],
  [discardRejectedReviews, 2],
  [deleteDraft, 1],
];

/** Each action(phone, world) appears in proportion to its weight. */
export const ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array(weight).fill(action),
);
