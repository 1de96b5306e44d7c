import {
  evaluateDetermination,
  WETLAND_POINT_VALUES,
} from '../../test/determinations';
import { buildPoint, buildSurvey } from '../../test/factories';
import { expect, test } from '../fixtures';
import { Determination } from '../pages/Determination';
import { captureScreen } from './captureScreen';

/** Opens the technician's survey with values, and returns the phone. */
const openDetermination = async (
  { org, openPhone },
  { values, status = 'draft', wetlandRegion = 3 },
) => {
  const { project, template } = await org.addProject({
    libraryKeys: ['wetlandDetermination'],
    wetlandRegion,
  });
  const survey = buildSurvey({
    project,
    template,
    author: org.technician,
    name: 'SP-07',
    status,
  });
  const point = buildPoint({ survey });
  survey.values = evaluateDetermination(
    { ...values, samplePoint: point.id },
    { wetlandRegion },
  ).values;
  await (await org.connectAs(org.technician)).pushRecords([survey, point]);
  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);
  await phone.openSurvey('SP-07');
  return phone;
};

const scrollToTop = async (phone, locator) => {
  await phone.scrollTo(locator);
  await locator.evaluate(element => element.scrollIntoView());
};

test('soil profile and Munsell picker', async ({ org, openPhone }) => {
  const phone = await openDetermination(
    { org, openPhone },
    { values: { ...WETLAND_POINT_VALUES, soilIndicators: [] } },
  );
  await phone.selectTab('Soil');
  await captureScreen(phone, 'determination-soil');
  await phone.pressButton(/^4–14 in/);
  await captureScreen(phone, 'determination-layer');
  await phone.pressButton(/^Matrix color/);
  await captureScreen(phone, 'munsell-picker');
  await phone.pressButton('Close');
  await phone.pressButton(/^Redox feature 1/);
  await captureScreen(phone, 'determination-redox');
  await phone.pressButton('Clear Redox color');
  await phone.pressButton('Redox color');
  await phone.selectTab('Gley 1');
  await captureScreen(phone, 'munsell-gley');
  await phone.selectTab('White');
  await captureScreen(phone, 'munsell-white');
});

test('indicators and inconsistencies', async ({ org, openPhone }) => {
  const phone = await openDetermination(
    { org, openPhone },
    { values: WETLAND_POINT_VALUES },
  );
  const determination = new Determination(phone);
  await captureScreen(phone, 'determination-site');
  await phone.selectTab('Soil');
  await determination.toggleCheckbox('F6 Redox Dark Surface');
  await scrollToTop(phone, phone.getByRole('checkbox', 'F3 Depleted Matrix'));
  await phone.enterText(
    'Remark',
    'Concentrations showed once the sample dried.',
  );
  await captureScreen(phone, 'determination-soil-checklist');
  await phone.selectTab('Hydrology');
  await captureScreen(phone, 'determination-hydrology');
  await determination.toggleCheckbox('A3 Saturation');
  await phone.enterText('Remark', 'Heavy rain the night before.');
  await captureScreen(phone, 'determination-reject');
  await phone.pressButton('Reject indicator');
  await expect(phone.getByRole('checkbox', 'A3 Saturation')).not.toBeChecked();
  await scrollToTop(
    phone,
    phone.getByRole('heading', 'Suggested by your observations'),
  );
  await captureScreen(phone, 'determination-hydrology-suggestions');
  await phone.pressButton('Hydrology, present');
  await captureScreen(phone, 'determination-hydrology-result');
  await phone.selectTab('Summary');
  await captureScreen(phone, 'determination-summary');
  await phone.pressButton('Submit');
  await captureScreen(phone, 'determination-submit');
});

test('submitted determination', async ({ org, openPhone }) => {
  const phone = await openDetermination(
    { org, openPhone },
    { values: WETLAND_POINT_VALUES, status: 'submitted' },
  );
  await phone.pressButton('Soil, present');
  await captureScreen(phone, 'determination-read-only');
});

test('empty determination without a region', async ({ org, openPhone }) => {
  const phone = await openDetermination(
    { org, openPhone },
    { values: {}, wetlandRegion: null },
  );
  await phone.selectTab('Soil');
  await captureScreen(phone, 'determination-no-region');
});
