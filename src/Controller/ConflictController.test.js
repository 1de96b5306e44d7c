import { createTestOrg } from '../../test/createTestOrg';
import {
  createDraft,
  listPhoneRecords,
  saveValues,
  syncInOrder,
} from '../../test/syncSupport';
import {
  listConflicts,
  loadConflict,
  resolveConflict,
} from './ConflictController';
import { syncRecords } from './SyncController';

let org;

beforeEach(() => {
  org = createTestOrg();
});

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

test('lists a conflict whose survey was deleted', async () => {
  addConflict(org.addSurvey({ deleted: true }));

  const conflicts = await listConflicts(
    await org.createSession(org.manager),
    org.project.id,
  );

  expect(conflicts).toMatchObject([
    { name: 'SV-JM-01', authorName: 'Jordan Mendez', isSurveyDeleted: true },
  ]);
});

test('compares a conflict with no answers when its survey was deleted', async () => {
  addConflict(org.addSurvey({ deleted: true }));

  const { sections } = await loadConflict(
    await org.createSession(org.manager),
    'conflict',
  );

  expect(sections[1].rows).toMatchObject([
    { labels: ['Site'], keptText: '', conflictingText: 'South swale' },
  ]);
});

test('loads a resolved conflict as null', async () => {
  addConflict(org.addSurvey());
  const session = await org.createSession(org.manager);

  await resolveConflict(session, {
    conflictId: 'conflict',
    resolution: 'dismissed',
  });

  expect(await loadConflict(session, 'conflict')).toBeNull();
});

describe('resolveConflict', () => {
  let phone;
  let conflictId;

  beforeEach(async () => {
    phone = await org.createSession(org.technician);
    const survey = await createDraft(org, phone);
    await syncRecords(phone);
    org.addRecords({ ...survey, status: 'approved' });
    await saveValues(phone, survey, { site: 'East' });
    await syncRecords(phone);
    [{ id: conflictId }] = await listPhoneRecords(phone, 'surveyConflict');
  });

  test('closes the conflict before any sync', async () => {
    const managerPhone = await org.createSession(org.manager);

    await resolveConflict(managerPhone, {
      conflictId,
      resolution: 'dismissed',
    });

    expect(await listPhoneRecords(managerPhone, 'surveyConflict')).toEqual([]);
  });

  test('gives the author a new draft with the conflicting values', async () => {
    const managerPhone = await org.createSession(org.manager);

    await resolveConflict(managerPhone, {
      conflictId,
      resolution: 'savedAsDraft',
    });
    await syncInOrder(managerPhone, phone);

    expect(await listPhoneRecords(phone, 'survey')).toContainEqual(
      expect.objectContaining({ status: 'draft', values: { site: 'East' } }),
    );
  });

  test('refuses a technician', async () => {
    await expect(
      resolveConflict(phone, { conflictId, resolution: 'dismissed' }),
    ).rejects.toThrow('Only a manager can resolve a conflict.');
  });
});
