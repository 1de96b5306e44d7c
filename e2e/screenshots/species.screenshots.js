import { expect, test } from '../fixtures';
import { PlantListPage } from '../pages/PlantListPage';
import { SpeciesField } from '../pages/SpeciesField';
import { captureScreen } from './captureScreen';

const libraryKeys = ['wetlandVegetation'];

const HABITAT_TEMPLATE = {
  name: 'Habitat check',
  fields: [
    {
      key: 'animal',
      label: 'Species observed',
      type: 'species',
      required: true,
      isFreeText: true,
      hasCover: false,
      maxRows: 1,
    },
    {
      key: 'plants',
      label: 'Co-dominant species',
      type: 'species',
      strata: ['Short layer', 'Tall layer'],
      hasCover: false,
      columns: [
        { key: 'isInvasive', label: 'Invasive', type: 'yesNo', required: true },
      ],
    },
  ],
};

const startSurvey = async ({ org, openPhone }, projectKeys) => {
  const { project, template } = await org.addProject(projectKeys);
  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);
  await phone.startSurvey(template.name);
  return { phone, field: new SpeciesField(phone) };
};

test('vegetation plot', async ({ org, openPhone }) => {
  const { phone, field } = await startSurvey(
    { org, openPhone },
    { libraryKeys },
  );
  await phone.selectTab('Vegetation');
  await captureScreen(phone, 'species-plot-empty');
  await field.openPicker('Herb');
  await phone.selectTab('Favorites');
  await captureScreen(phone, 'species-picker-no-favorites');
  await phone.selectTab('All');
  await captureScreen(phone, 'species-picker');
  await field.enterQuery('jun');
  await phone.pressButton('Star Juncus balticus');
  await field.getRow('Juncus balticus').click();
  await phone.pressButton('50%');
  await phone.pressButton('Less cover');
  await captureScreen(phone, 'species-picker-cover');
  await phone.pressButton('Add and pick another');
  await expect(field.getRow('Juncus balticus')).toContainText('Added');
  await field.enterQuery('Carex barbarae');
  await captureScreen(phone, 'species-picker-no-matches');
  await phone.pressButton('Add “Carex barbarae”');
  await phone.pressButton('5%');
  await phone.pressButton('Add and finish');
  await captureScreen(phone, 'species-picker-typed');
  await phone.getByRole('radio', 'FAC').click();
  await phone.pressButton('Add and finish');
  await field.addSpecies('Herb', [
    { name: 'Distichlis spicata', coverPct: 35 },
    { name: 'Bromus hordeaceus', coverPct: 10.5 },
  ]);
  await field.openPicker('Woody vine');
  await phone.pressButton(/Add as unknown/);
  await phone.enterText('Working name', 'Vitis sp.');
  await captureScreen(phone, 'species-picker-unknown');
  await phone.pressButton('Continue');
  await phone.pressButton('1%');
  await phone.pressButton('Add and finish');
  await phone.scrollTo(phone.getByRole('group', 'Herb stratum'));
  await captureScreen(phone, 'species-plot');
  await phone.scrollTo(phone.getByRole('button', 'Override'));
  await captureScreen(phone, 'species-plot-results');
  await field.getResultTile('Dominance test').click();
  await captureScreen(phone, 'species-dominance-worksheet');
  await phone.pressButton('Done');
  await field.getResultTile('Prevalence index').click();
  await captureScreen(phone, 'species-prevalence-worksheet');
  await phone.pressButton('Done');

  await field.getRow('Bromus hordeaceus').click();
  await phone.getByRole('checkbox', 'Morphological adaptations').click();
  await phone.enterText('Remark', 'Adventitious roots on 70% of plants');
  await phone.pressButton('Save adaptations');
  await captureScreen(phone, 'species-entry');
  await phone.pressButton(/^Rating/);
  await phone.getByRole('radio', 'FAC').click();
  await phone.pressButton('Save rating');
  await captureScreen(phone, 'species-entry-rating');
  await phone.enterText('Remark', 'Subregion rating');
  await phone.pressButton('Save rating');
  await phone.pressButton(/^Stratum/);
  await captureScreen(phone, 'species-entry-stratum');
  await phone.pressButton(/^Herb stratum/);
  await phone.pressButton('Remove species');
  await phone.pressButton('Undo');
  await expect(field.getRow('Bromus hordeaceus')).toContainText(
    'Listed as FACU',
  );

  await phone.submitSurvey();
  await phone.openSurvey('VP-JM-01');
  await phone.selectTab('Vegetation');
  await captureScreen(phone, 'species-plot-read-only');
  await field.getRow('Bromus hordeaceus').click();
  await captureScreen(phone, 'species-entry-read-only');
});

test('vegetation plot without a region', async ({ org, openPhone }) => {
  const { phone, field } = await startSurvey(
    { org, openPhone },
    { libraryKeys, wetlandRegion: null },
  );
  await phone.selectTab('Vegetation');
  await field.addSpecies('Herb', [
    { name: 'Schoenoplectus tabernaemontani', coverPct: 100 },
  ]);
  await captureScreen(phone, 'species-plot-no-region');
});

test('other species fields', async ({ org, openPhone }) => {
  const { phone, field } = await startSurvey(
    { org, openPhone },
    { template: HABITAT_TEMPLATE },
  );
  await phone.pressButton('Choose species, Species observed');
  await captureScreen(phone, 'species-picker-free-text-empty');
  await phone.enterText('Species name', 'burrowing owl');
  await captureScreen(phone, 'species-picker-free-text');
  await phone.pressButton('Add “Burrowing owl”');
  await phone.pressButton('Add species, Tall layer');
  await field.enterQuery('ARDO');
  await field.getRow('Arundo donax').click();
  await phone.getByRole('radio', 'Yes').click();
  await captureScreen(phone, 'species-entry-columns');
  await phone.pressButton('Add another');
  await field.enterQuery('cattail');
  await field.getRow('Typha latifolia').click();
  await phone.pressButton('Done');
  await phone.pressButton('Submit');
  await captureScreen(phone, 'species-fields');
});

test('plant list', async ({ org, openPhone }) => {
  await org.addProject({ libraryKeys });
  const phone = await openPhone(org.admin);
  const plantListPage = new PlantListPage(phone);
  await captureScreen(phone, 'plant-list-prompt');
  await phone.pressButton('Settings');
  await phone.pressButton(/^Plant list/);
  await captureScreen(phone, 'plant-list-starter');
  await plantListPage.importFile('notes.xlsx', Buffer.from('Field notes'));
  await expect(phone.page.getByRole('alert')).toContainText(
    'not an Excel workbook',
  );
  await captureScreen(phone, 'plant-list-wrong-file');
  await plantListPage.importRows([
    ['Juncus balticus', 'FACW', 'Baltic Rush'],
    ['Salix exigua', 'FACW', 'Narrow-Leaf Willow'],
    ['Salix exigua', 'OBL', 'Narrow-Leaf Willow'],
  ]);
  await expect(phone.getByText('Arid West')).toBeVisible();
  await captureScreen(phone, 'plant-list-imported');
});
