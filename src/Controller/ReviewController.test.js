import { createTestOrg } from '../../test/createTestOrg';
import { saveValues } from '../../test/syncSupport';
import { listDuplicateNameIds, loadSurveyHistory } from './ReviewController';
import { reviewSurveys } from './SurveyController';

let org;

beforeEach(() => {
  org = createTestOrg();
});

const buildEvent = (status, user) => ({
  status,
  userId: user.id,
  at: new Date().toISOString(),
  comment: '',
});

test('finds duplicate names, ignoring case and deleted surveys', async () => {
  org.addSurvey({ id: 'a', name: 'SP-1' });
  org.addSurvey({ id: 'b', name: 'sp-1' });
  org.addSurvey({ id: 'c', name: 'SP-10' });
  org.addSurvey({ id: 'd', name: 'SP-10', deleted: true });

  const ids = await listDuplicateNameIds(
    await org.createSession(org.manager),
    org.project.id,
  );

  expect(ids.sort()).toEqual(['a', 'b']);
});

test('ends the history with a review that has not synced', async () => {
  const survey = org.addSurvey({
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
  const survey = org.addSurvey({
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
