import { expect, test } from './fixtures';
import { PlantListPage } from './pages/PlantListPage';
import { Reports } from './pages/Reports';
import { SpeciesField } from './pages/SpeciesField';

const NCNE = 9;
// In the Arid West these are FACW, FAC and UPL.
const ACCEPTANCE_HERBS = [
  { name: 'Juncus balticus', coverPct: 40 },
  { name: 'Distichlis spicata', coverPct: 30 },
  { name: 'Daucus carota', coverPct: 30 },
];

// The worked example of the Northcentral and Northeast supplement, ERDC/EL TR-12-1.
const PUBLISHED_PLOT = {
  Tree: {
    'Quercus bicolor': 40,
    'Fraxinus pennsylvanica': 17,
    'Ulmus americana': 10,
    'Carya ovata': 8,
  },
  'Sapling/shrub': {
    'Carpinus caroliniana': 35,
    'Carya ovata': 10,
    'Acer saccharum': 5,
    'Quercus rubra': 5,
  },
  Herb: {
    'Impatiens capensis': 15,
    'Geranium carolinianum': 7,
    'Toxicodendron radicans': 5,
    'Lonicera tatarica': 2,
    'Glyceria striata': 2,
    'Parthenocissus quinquefolia': 1,
    'Arisaema triphyllum': 0.5,
    'Carex laxiflora': 0.5,
  },
  'Woody vine': { 'Toxicodendron radicans': 1 },
};
// The 2022 list rates these two FAC and UPL, which would give an index of 2.76.
const PUBLISHED_RATINGS = {
  'Arisaema triphyllum': 'FACW',
  'Carex laxiflora': 'FACU',
};

const startPlot = async ({
  org,
  openPhone,
  user = org.technician,
  ...projectKeys
}) => {
  const { project, template } = await org.addProject({
    libraryKeys: ['wetlandVegetation'],
    ...projectKeys,
  });
  const phone = await openPhone(user);
  await phone.setConditions({ isOffline: true });
  await phone.openProject(project.name);
  await phone.startSurvey(template.name);
  await phone.selectTab('Vegetation');
  return { project, phone, field: new SpeciesField(phone) };
};

test('the picker scrolls to a species past its first pages', async ({
  org,
  openPhone,
}) => {
  const { phone, field } = await startPlot({ org, openPhone });
  await field.openPicker('Herb');

  await phone.scrollTo(field.getRow('Xanthium strumarium'));

  await expect(field.getRow('Xanthium strumarium')).toBeVisible();
});

test('acceptance 4: FACW 40, FAC 30 and UPL 30 pass the dominance test, 2 of 3', async ({
  org,
  openPhone,
}) => {
  const { field } = await startPlot({ org, openPhone });

  await field.addSpecies('Herb', ACCEPTANCE_HERBS);

  // The UPL species has 30% of the stratum, so the 20% rule makes it dominant too.
  for (const { name } of ACCEPTANCE_HERBS) {
    await expect(field.getRow(name)).toContainText('Dominant');
  }
  await expect(field.getResultTile('Dominance test')).toContainText(
    'Passes, 2 of 3',
  );
});

test('acceptance 5: the same plot has an index of 3.2, not hydrophytic by that test', async ({
  org,
  openPhone,
}) => {
  const { phone, field } = await startPlot({ org, openPhone });

  await field.addSpecies('Herb', ACCEPTANCE_HERBS);

  await expect(field.getResultTile('Prevalence index')).toHaveText(
    /3\.20.*Not hydrophytic by this test/,
  );
  await expect(
    phone.getByRole('group', 'Hydrophytic vegetation'),
  ).toContainText('a prevalence index above 3.0 does not reverse it');
});

test('acceptance 6: a starred species is in Favorites until it is unstarred', async ({
  org,
  openPhone,
}) => {
  const { phone, field } = await startPlot({ org, openPhone });
  await field.openPicker('Herb');
  await field.enterQuery('JUBA');

  await phone.pressButton('Star Juncus balticus');
  await phone.pressButton('Clear search');
  await phone.selectTab('Favorites');

  await expect(field.getRow('Juncus balticus')).toBeVisible();

  await phone.pressButton('Unstar Juncus balticus');

  await expect(phone.getByText('No favorites yet')).toBeVisible();
});

test('an imported plant list rates a species that was typed before', async ({
  org,
  openPhone,
}) => {
  const { project, phone, field } = await startPlot({
    org,
    openPhone,
    user: org.admin,
  });
  await field.addSpecies('Herb', [
    { name: 'Carex barbarae', rating: 'FACW', coverPct: 60 },
  ]);
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.setConditions({ isOffline: false });

  await phone.pressButton(/only the starter plant list/);
  await new PlantListPage(phone).importRows([
    ['Carex barbarae', 'FAC', 'Santa Barbara Sedge'],
  ]);

  await expect(phone.getByText('2022 edition · 1 species')).toBeVisible();
  await phone.pressButton('Back');
  await phone.openProject(project.name);
  await phone.openSurvey('VP-');
  await phone.selectTab('Vegetation');
  await expect(field.getRow('Carex barbarae')).toHaveText(
    /Santa Barbara Sedge.*FAC$/,
  );
});

test('the published plot, entered offline, is approved and prints 80% and 2.75', async ({
  org,
  openPhone,
}) => {
  test.slow();
  const { project, phone, field } = await startPlot({
    org,
    openPhone,
    state: 'WI',
    wetlandRegion: NCNE,
  });
  for (const [stratum, covers] of Object.entries(PUBLISHED_PLOT)) {
    await field.addSpecies(
      stratum,
      Object.entries(covers).map(([name, coverPct]) => ({ name, coverPct })),
    );
  }
  for (const [name, rating] of Object.entries(PUBLISHED_RATINGS)) {
    await field.overrideRating(name, { rating, remark: 'As published' });
  }
  await phone.scrollTo(phone.getTextBox('Vegetation remarks'));
  await phone
    .getTextBox('Vegetation remarks')
    .pressSequentially('Pit and mound');

  // The remark still has the focus when the app is killed.
  await phone.relaunch();
  await phone.openProject(project.name);
  await phone.openSurvey('VP-JM-01');
  await phone.selectTab('Vegetation');
  await expect(phone.getTextBox(/^Cover of/)).toHaveCount(17);
  await phone.submitSurvey();
  await phone.setConditions({ isOffline: false });
  await expect(phone.getSurveyRow('VP-JM-01')).not.toContainText('Local');
  const managerPhone = await openPhone(org.manager);
  await managerPhone.openProject(project.name);
  await managerPhone.openSurvey('VP-JM-01');
  await managerPhone.approveSurvey();

  const api = await org.connectAs(org.manager);
  await expect
    .poll(() => api.listRecords('survey'))
    .toMatchObject([{ status: 'approved' }]);
  const { text } = await new Reports(managerPhone).makeReport('VP-JM-01');
  expect(text).toContain('Pit and mound');
  expect(text).toMatch(/Dominance test:? 80%/);
  expect(text).toMatch(/Prevalence index:? 2\.75/);
  expect(text).toContain(
    'Carex laxiflora rated FACU (listed as UPL): As published',
  );
});
