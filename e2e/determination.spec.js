import { createAndReadReport } from '../test/readPdf';
import { fillUplandPoint, fillWetlandPoint } from './determinationSupport';
import { expect, test } from './fixtures';
import { PointField } from './pages/PointField';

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
  const pointField = new PointField(phone, 'Sample point');
  await pointField.recordPoint({ lat: 38.4127, lon: -121.3845 });
  await fillWetlandPoint(phone, {
    lrr: 'D: Western Range and Irrigated',
    soilMapUnit: 'Voltaire clay loam',
    herbs: [
      { name: 'Juncus balticus', coverPct: 60 },
      { name: 'Distichlis spicata', coverPct: 20 },
    ],
  });
  await phone.submitSurvey();
  await phone.openSurvey('SP-JM-01');
  await phone.pressButton('Survey menu');
  await phone.pressButton(/^Add paired point/);
  await expect(phone.getByRole('heading', 'SP-JM-02')).toBeVisible();
  await pointField.enterCoordinates('38.4128', '-121.3846');
  await fillUplandPoint(phone, {
    herbs: [{ name: 'Bromus hordeaceus', coverPct: 80 }],
  });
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
