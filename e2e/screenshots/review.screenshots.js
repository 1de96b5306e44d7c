import { buildPhoto, buildPoint, buildSurvey } from '../../test/factories';
import { CULVERT_TEMPLATE } from '../../test/sampleTemplate';
import { test } from '../fixtures';
import { createConflict, pushEdit } from '../serverEdits';
import { captureScreen } from './captureScreen';

const TEMPLATE = {
  ...CULVERT_TEMPLATE,
  fields: [
    ...CULVERT_TEMPLATE.fields,
    { key: 'position', label: 'Position', type: 'point', section: 'site' },
    { key: 'photos', label: 'Photos', type: 'photo', section: 'site' },
  ],
};

test('review and history', async ({ org, openPhone }) => {
  const { project, template } = await org.addProject();
  const buildSubmission = (author, name) =>
    buildSurvey({ project, template, author, name, status: 'submitted' });
  const authorApi = await org.connectAs(org.technician);
  const surveys = ['SV-JM-01', 'SV-JM-02', 'Outfall'].map(name =>
    buildSubmission(org.technician, name),
  );
  await authorApi.pushRecords(surveys);
  await (
    await org.connectAs(org.secondTechnician)
  ).pushRecords([buildSubmission(org.secondTechnician, 'Outfall')]);
  const returned = await pushEdit(
    await org.connectAs(org.manager),
    surveys[0],
    {
      status: 'returned',
      reviewComment:
        'Add the slope, and say which bank of the swale you stood on.',
    },
  );
  await pushEdit(authorApi, returned, {
    status: 'submitted',
    reviewComment: '',
  });

  const phone = await openPhone(org.manager);
  await phone.openProject(project.name);
  await phone.selectTab('To review');
  await phone.getByRole('checkbox', 'Select SV-JM-01').click();
  await captureScreen(phone, 'review-queue');
  await phone.pressButton('Filter');
  await captureScreen(phone, 'review-filter');
  await phone.pressButton('Show surveys');
  await phone.getByRole('checkbox', 'Select all').click();
  await phone.pressButton('Approve 4 surveys');
  await captureScreen(phone, 'review-approve');
  await phone.setConditions({ isOffline: true });
  await phone.pressButton('Approve anyway');
  await phone.openSurvey('SV-JM-01');
  await phone.pressButton('Survey menu');
  await phone.pressButton('History');
  await phone.getByText('Started by Jordan Mendez').waitFor();
  await captureScreen(phone, 'survey-history');
});

test('conflicts', async ({ org, openPhone }) => {
  const { project, template } = await org.addProject({ template: TEMPLATE });
  const survey = buildSurvey({
    project,
    template,
    author: org.technician,
    name: 'CI-JM-01',
  });
  const point = buildPoint({ survey });
  const photo = buildPhoto({ survey, caption: 'Inlet' });
  const buildValues = (road, note) => ({
    road,
    isFlowing: false,
    position: point.id,
    photos: [photo.id],
    barrels: [{ id: 'barrel', span: 4, defects: [{ id: 'defect', note }] }],
  });
  survey.values = buildValues('Bond Road', 'Rusted invert');
  const api = await org.connectAs(org.technician);
  await api.pushRecords([survey, point, photo]);
  await createConflict(
    org,
    survey,
    { values: buildValues('Bond Road at mile 4', 'Invert is rusted through') },
    [
      { ...point, lat: 38.412911 },
      { ...photo, caption: 'Inlet, facing north' },
    ],
  );

  const authorPhone = await openPhone(org.technician);
  await authorPhone.openProject(project.name);
  await authorPhone.openSurvey(survey.name);
  await captureScreen(authorPhone, 'conflict-notice');
  await authorPhone.pressButton(/Compare$/);
  await authorPhone.selectTab('All answers');
  await captureScreen(authorPhone, 'conflict-author');

  const phone = await openPhone(org.manager);
  await phone.openProject(project.name);
  await phone.selectTab('Conflicts');
  await captureScreen(phone, 'conflict-list');
  await phone.getSurveyRow('CI-JM-01').click();
  await captureScreen(phone, 'conflict-comparison');
  await phone.pressButton('Save as draft');
  await captureScreen(phone, 'conflict-save-as-draft');
});
