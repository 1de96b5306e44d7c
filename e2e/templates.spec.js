import { expect, test } from './fixtures';
import { TemplateBuilder } from './pages/TemplateBuilder';

const FORM_NAME = 'Oregon site form';

const returnToProjects = async phone => {
  await phone.pressButton('Back');
  await phone.pressButton('Back');
};

test('a survey on an adapted any-state form is unchanged by version 2', async ({
  org,
  openPhone,
}) => {
  const { project } = await org.addProject({ libraryKeys: [] });
  const api = await org.connectAs(org.admin);
  const phone = await openPhone(org.admin);
  const builder = new TemplateBuilder(phone);
  await builder.openLibrary();
  await builder.openPreview('Archaeological site (any state)');
  await phone.pressButton('Duplicate and adapt');
  await phone.selectTab('Details');
  await phone.enterText('Name', FORM_NAME);
  await builder.saveForm();
  await returnToProjects(phone);
  await phone.openProject(project.name);
  await phone.startSurvey(FORM_NAME);
  await phone.selectTab('Setting');
  await phone.enterText('Landform', 'Alluvial fan');
  await returnToProjects(phone);

  await builder.openLibrary();
  await builder.openPreview(FORM_NAME);
  await phone.pressButton('Edit form');
  await phone.selectTab('Setting');
  await builder.deleteField('Landform');
  await builder.addField('Text', 'Drainage basin');
  await phone.pressButton('Done');
  await builder.saveForm();

  await expect(builder.getRow(FORM_NAME)).toContainText('Version 2');
  await returnToProjects(phone);
  await phone.openProject(project.name);
  await phone.openSurvey('SITE-PR-01');
  await phone.selectTab('Setting');
  await expect(phone.getTextBox('Landform')).toHaveValue('Alluvial fan');
  await expect(phone.getTextBox('Drainage basin')).toHaveCount(0);
  const [olderSurvey] = await api.listRecords('survey');
  expect(olderSurvey).toMatchObject({
    templateVersion: 1,
    values: { landform: 'Alluvial fan' },
  });
  await phone.pressButton('Back');
  await phone.startSurvey(FORM_NAME);
  await phone.selectTab('Setting');
  await expect(phone.getTextBox('Drainage basin')).toBeVisible();
  await expect(phone.getTextBox('Landform')).toHaveCount(0);
});
