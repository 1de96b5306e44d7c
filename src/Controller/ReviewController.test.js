import { createTestOrg } from '../../test/createTestOrg';
import { buildPoint, buildSurvey } from '../../test/factories';
import { saveValues } from '../../test/syncSupport';
import { resolveConflict } from './ConflictController';
import {
  listConflicts,
  listDuplicateNameIds,
  loadConflict,
  loadSurveyHistory,
} from './ReviewController';
import { reviewSurveys } from './SurveyController';
import { listUnsyncedItems } from './UnsyncedController';

let org;

beforeEach(() => {
  org = createTestOrg();
});

const addSurvey = overrides => {
  const survey = buildSurvey({
    project: org.project,
    template: org.template,
    author: org.technician,
    ...overrides,
  });
  org.addRecords(survey);
  return survey;
};

const addConflict = ({ id: surveyId, projectId, name, updatedAt }) =>
  org.addRecords({
    type: 'surveyConflict',
    id: 'conflict',
    surveyId,
    projectId,
    name,
    values: { site: 'South swale' },
    points: [],
    photos: [],
    editedAt: updatedAt,
    updatedAt,
    deleted: false,
  });

const buildEvent = (status, user) => ({
  status,
  userId: user.id,
  at: new Date().toISOString(),
  comment: '',
});

test('lists a conflict whose survey was deleted', async () => {
  addConflict(addSurvey({ deleted: true }));

  const conflicts = await listConflicts(
    await org.createSession(org.manager),
    org.project.id,
  );

  expect(conflicts).toMatchObject([
    { name: 'SV-JM-01', authorName: 'Jordan Mendez', isSurveyDeleted: true },
  ]);
});

test('compares a conflict with no answers when its survey was deleted', async () => {
  addConflict(addSurvey({ deleted: true }));

  const { sections } = await loadConflict(
    await org.createSession(org.manager),
    'conflict',
  );

  expect(sections[1].rows).toMatchObject([
    { labels: ['Site'], keptText: '', conflictingText: 'South swale' },
  ]);
});

test('loads a resolved conflict as null', async () => {
  addConflict(addSurvey());
  const session = await org.createSession(org.manager);

  await resolveConflict(session, {
    conflictId: 'conflict',
    resolution: 'dismissed',
  });

  expect(await loadConflict(session, 'conflict')).toBeNull();
});

test('finds duplicate names, ignoring case and deleted surveys', async () => {
  addSurvey({ id: 'a', name: 'SP-1' });
  addSurvey({ id: 'b', name: 'sp-1' });
  addSurvey({ id: 'c', name: 'SP-10' });
  addSurvey({ id: 'd', name: 'SP-10', deleted: true });

  const ids = await listDuplicateNameIds(
    await org.createSession(org.manager),
    org.project.id,
  );

  expect(ids.sort()).toEqual(['a', 'b']);
});

test('ends the history with a review that has not synced', async () => {
  const survey = addSurvey({
    status: 'submitted',
    history: [buildEvent('submitted', org.technician)],
  });
  const session = await org.createSession(org.manager);
  await reviewSurveys(session, {
    surveyIds: [survey.id],
    status: 'returned',
    comment: 'Add the slope',
  });

  const { events } = await loadSurveyHistory(session, survey.id);

  expect(events).toMatchObject([
    { status: 'draft', userName: 'Jordan Mendez' },
    { status: 'submitted', userName: 'Jordan Mendez' },
    {
      status: 'returned',
      userName: 'Dana Whitfield',
      comment: 'Add the slope',
      isLocal: true,
    },
  ]);
});

test('adds no history event for an edit of a returned survey', async () => {
  const survey = addSurvey({
    status: 'returned',
    history: [
      buildEvent('submitted', org.technician),
      buildEvent('returned', org.manager),
    ],
  });
  const session = await org.createSession(org.technician);
  await saveValues(session, survey, { site: 'South swale' });

  const { events } = await loadSurveyHistory(session, survey.id);

  expect(events.map(event => event.status)).toEqual([
    'draft',
    'submitted',
    'returned',
  ]);
});

test('lists an unsynced survey and its point as one item', async () => {
  const survey = addSurvey();
  const point = buildPoint({ survey });
  const session = await org.createSession(org.technician);
  await saveValues(session, survey, { position: point.id }, [point]);

  expect(await listUnsyncedItems(session)).toMatchObject([
    {
      name: 'SV-JM-01',
      project: { name: 'Laguna Creek Delineation' },
      records: [{ type: 'survey' }, { type: 'point' }],
    },
  ]);
});
