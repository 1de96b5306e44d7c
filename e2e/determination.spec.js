import { createAndReadReport } from '../test/readPdf';
import { expect, test } from './fixtures';
import { Determination } from './pages/Determination';
import { PointField } from './pages/PointField';
import { SpeciesField } from './pages/SpeciesField';

const fillWetlandPoint = async phone => {
  const determination = new Determination(phone);
  await new PointField(phone, 'Sample point').recordPoint({
    lat: 38.4127,
    lon: -121.3845,
  });
  await phone.chooseOption('Landform', 'Swale');
  await determination.answerQuestion('Local relief', 'Concave');
  await phone.chooseOption(
    'Land resource region (LRR)',
    'D: Western Range and Irrigated',
  );
  await phone.scrollTo(phone.getTextBox('Soil map unit name'));
  await phone.enterText('Soil map unit name', 'Voltaire clay loam');
  await determination.answerQuestion(/^Are climate/, 'Yes');
  await determination.answerQuestion(/^Are normal/, 'Yes');

  await phone.selectTab('Vegetation');
  await new SpeciesField(phone).addSpecies('Herb', [
    { name: 'Juncus balticus', coverPct: 60 },
    { name: 'Distichlis spicata', coverPct: 20 },
  ]);

  await phone.selectTab('Soil');
  await determination.addLayer({
    bottomIn: 4,
    texture: 'Silt loam',
    color: '10YR 3/3',
  });
  await determination.addLayer({
    bottomIn: 16,
    texture: 'Clay loam',
    color: '10YR 4/2',
    concentration: { color: '7.5YR 5/8', pct: 10 },
  });
  await expect(
    phone.getByRole('button', 'Soil, suggestion to confirm'),
  ).toBeVisible();
  await phone.pressButton('Confirm F3 Depleted Matrix');

  await phone.selectTab('Hydrology');
  await determination.answerQuestion('Surface water present?', 'No');
  await determination.answerQuestion('Water table present?', 'Yes');
  await phone.enterText('Depth to water table', '10');
  await determination.answerQuestion('Saturation present?', 'Yes');
  await phone.enterText('Depth to saturation', '0');
  await determination.toggleIndicator('B10 Drainage Patterns');
  await expect(determination.getConclusion()).toHaveText('Conclusion: Wetland');
};

const fillUplandPoint = async phone => {
  const determination = new Determination(phone);
  await expect(determination.getConclusion()).toHaveText(
    'Conclusion: Undetermined',
  );
  await new PointField(phone, 'Sample point').enterCoordinates(
    '38.4128',
    '-121.3846',
  );
  await phone.chooseOption('Landform', 'Terrace');
  await determination.answerQuestion('Local relief', 'Convex');
  await determination.answerQuestion(/^Are normal/, 'Yes');

  await phone.selectTab('Vegetation');
  await new SpeciesField(phone).addSpecies('Herb', [
    { name: 'Bromus hordeaceus', coverPct: 80 },
  ]);

  await phone.selectTab('Soil');
  await determination.addLayer({
    bottomIn: 18,
    texture: 'Silt loam',
    color: '10YR 4/4',
  });

  await phone.selectTab('Hydrology');
  for (const observation of ['Surface water', 'Water table', 'Saturation']) {
    await determination.answerQuestion(`${observation} present?`, 'No');
  }
  await expect(determination.getConclusion()).toHaveText('Conclusion: Upland');
};

test('prints a wetland point and its upland pair on the Arid West data sheet', async ({
  org,
  openPhone,
}) => {
  const { project, template } = await org.addProject({
    libraryKeys: ['wetlandDetermination'],
  });
  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);

  await phone.startSurvey(template.name);
  await fillWetlandPoint(phone);
  await phone.submitSurvey();
  await phone.openSurvey('SP-JM-01');
  await phone.pressButton('Survey menu');
  await phone.pressButton(/^Add paired point/);
  await fillUplandPoint(phone);
  await phone.submitSurvey();

  const api = await org.connectAs(org.manager);
  const listSubmitted = async () =>
    (await api.listRecords('survey')).filter(
      ({ status }) => status === 'submitted',
    );
  await expect.poll(listSubmitted).toHaveLength(2);
  const { text } = await createAndReadReport(api, {
    projectId: project.id,
    surveyIds: (await listSubmitted()).map(({ id }) => id),
  });
  const sheets = text.split(
    'WETLAND DETERMINATION DATA SHEET – Arid West Region',
  );
  const findSheet = name =>
    sheets.find(sheet => sheet.includes(`Sampling Point: ${name}`));
  const expectedTexts = {
    'SP-JM-01': [
      'LRR D Lat: 38.412700 Long: -121.384500 Datum: WGS84',
      'within a Wetland? Yes ☒ No ☐',
      '1. Juncus balticus 60 Yes FACW 2. Distichlis spicata 20 Yes FAC',
      '100.0% (A/B)',
      'Prevalence Index = B/A = 2.25',
      '4–16 10YR 4/2 90 7.5YR 5/8 10 C M Clay loam Prominent contrast',
      '☒ Depleted Matrix (F3)',
      '☒ High Water Table (A2) ☒ Saturation (A3)',
      '☒ Drainage Patterns (B10)',
      '☒ FAC-Neutral Test (D5)',
      'Saturation Present? Yes ☒ No ☐ Depth (inches): 0',
    ],
    'SP-JM-02': [
      'LRR D Lat: 38.412800 Long: -121.384600',
      'Soil Map Unit Name: Voltaire clay loam',
      'within a Wetland? Yes ☐ No ☒',
      '1. Bromus hordeaceus 80 Yes FACU 2. 3.',
      'Prevalence Index = B/A = 4.00',
      '0–18 10YR 4/4 100 Silt loam',
      '☐ Depleted Matrix (F3)',
      'Hydric Soil Present? Yes ☐ No ☒',
      'Wetland Hydrology Present? Yes ☐ No ☒',
    ],
  };
  for (const [name, texts] of Object.entries(expectedTexts)) {
    texts.forEach(expectedText =>
      expect.soft(findSheet(name)).toContain(expectedText),
    );
  }
});
