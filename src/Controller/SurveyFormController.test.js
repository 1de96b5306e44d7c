import { createTestOrg } from '../../test/createTestOrg';
import { MAX_VALUES_BYTES } from '../Domain/Survey/limits';
import {
  loadSurveyForm,
  saveSurveyForm,
  submitSurveyForm,
} from './SurveyFormController';

const loadForm = async (...surveyOverrides) => {
  const org = createTestOrg({
    template: { properties: { summaryField: 'site' } },
  });
  const surveys = surveyOverrides.map(org.addSurvey);
  const session = await org.createSession(org.technician);
  return { session, form: await loadSurveyForm(session, surveys[0].id) };
};

test.each([
  ['draft', true],
  ['returned', true],
  ['submitted', false],
  ['approved', false],
])('a %s survey loads with isEditable %s', async (status, expected) => {
  const { form } = await loadForm({ status });

  expect(form.isEditable).toBe(expected);
});

test.each([
  ['sp-1', true],
  ['SP-10', false],
])('SP-1 beside %s has hasDuplicateName %s', async (name, expected) => {
  const { form } = await loadForm({ name: 'SP-1' }, { name });

  expect(form.hasDuplicateName).toBe(expected);
});

test('refuses to save values above MAX_VALUES_BYTES of UTF-8', async () => {
  const { session, form } = await loadForm({});
  const values = { site: 'é'.repeat(MAX_VALUES_BYTES / 2) };

  await expect(saveSurveyForm(session, { ...form, values })).rejects.toThrow(
    'at most 1 MB',
  );
});

test('refuses to submit a survey with an error', async () => {
  const { session, form } = await loadForm({ values: {} });

  await expect(submitSurveyForm(session, form)).rejects.toThrow(
    'Site is required',
  );
});

test('stores the summary on submission', async () => {
  const { session, form } = await loadForm({});

  expect(await submitSurveyForm(session, form)).toMatchObject({
    status: 'submitted',
    summary: 'North swale',
  });
});
