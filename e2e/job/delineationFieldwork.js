/** A technician's field day. Each exported function starts and ends on the Surveys tab. */

import { expect } from '@playwright/test';
import { fillUplandPoint, fillWetlandPoint } from '../determinationSupport';
import { PhotoField } from '../pages/PhotoField';
import { PointField } from '../pages/PointField';
import { ProjectMap } from '../pages/ProjectMap';
import { SurveyForm } from '../pages/SurveyForm';
import { ASSOCIATE_COVER_PCT, toCoordinates } from './delineationSite';
import { saveScreenshot } from './output';

const POINT_PHOTO_COUNT = 4;
const RESOURCE_PHOTO_COUNT = 2;

const listHerbs = ({ species: [mainName, associateName], points }) => [
  { name: mainName, coverPct: points[0].coverPct },
  { name: associateName, coverPct: ASSOCIATE_COVER_PCT },
];

const recordPosition = (phone, label, position) => {
  const [lon, lat] = toCoordinates(position);
  return new PointField(phone, label).recordPoint({ lat, lon });
};

const startFromSurvey = async (phone, source, menuLabel, point) => {
  await phone.scrollTo(phone.getSurveyRow(source.name));
  await phone.openSurvey(source.name);
  await phone.pressButton('Survey menu');
  await phone.pressButton(new RegExp(`^${menuLabel}`));
  await expect(phone.getByRole('heading', point.name)).toBeVisible();
  await recordPosition(phone, 'Sample point', point.position);
};

const photographAndSubmit = async (phone, point) => {
  const photoField = new PhotoField(phone, 'Photos');
  await saveScreenshot(phone, `delineation-${point.name}`);
  await phone.selectTab('Photos');
  await photoField.takePhotos(POINT_PHOTO_COUNT);
  await photoField.describePhoto(1, `Soil pit at ${point.name}`, 'NE');
  await phone.submitSurvey();
};

/** Records the first wetland point, and the first upland point as its pair. */
export const recordFirstPair = async (phone, technician) => {
  const { soilMapUnit, wetland, upland } = technician;
  const [wetlandPoint] = wetland.points;
  const [uplandPoint] = upland.points;
  await phone.startSurvey('Wetland determination');
  await recordPosition(phone, 'Sample point', wetlandPoint.position);
  await fillWetlandPoint(phone, {
    lrr: 'C: California Subtropical Fruit, Truck, and Specialty Crop',
    soilMapUnit,
    herbs: listHerbs(wetland),
  });
  await photographAndSubmit(phone, wetlandPoint);

  await startFromSurvey(phone, wetlandPoint, 'Add paired point', uplandPoint);
  await fillUplandPoint(phone, { herbs: listHerbs(upland) });
  await photographAndSubmit(phone, uplandPoint);
};

/** Records a plant community's later points as duplicates of its first, with their own cover. */
export const recordDuplicates = async (phone, { species, points }) => {
  const [source, ...laterPoints] = points;
  for (const point of laterPoints) {
    await startFromSurvey(phone, source, 'Duplicate', point);
    await phone.selectTab('Vegetation');
    await phone.enterText(`Cover of ${species[0]}`, String(point.coverPct));
    await photographAndSubmit(phone, point);
  }
};

export const recordResource = async (phone, resource) => {
  const map = new ProjectMap(phone);
  await phone.startSurvey('Aquatic resource');
  await phone.enterText('Resource name', resource.name);
  await phone.chooseOption('Type', resource.type);
  await phone.chooseOption('Cowardin class', resource.cowardinClass);
  await phone.pressButton(resource.isLine ? 'Flag a line' : 'Flag an area');
  for (const [index, position] of resource.flags.entries()) {
    await map.placeFlagAt(toCoordinates(position), index % 2 ? 0.4 : 0.3);
  }
  await expect(
    phone.getByText(new RegExp(`^${resource.measure}`)),
  ).toBeVisible();
  await saveScreenshot(phone, `delineation-${resource.name}`);
  await phone.pressButton('Back');
  await new PhotoField(phone, 'Photos').takePhotos(RESOURCE_PHOTO_COUNT);
  await phone.submitSurvey();
};

/** Uses a form that the project does not list. */
export const recordHighWaterMark = async phone => {
  const form = new SurveyForm(phone);
  await phone.pressButton('New survey');
  await phone.pressButton('Show all forms');
  await phone.pressButton('Ordinary high water mark, Interim');
  await form.enterTexts({ 'Site name': 'Laguna Creek' });
  await recordPosition(phone, 'Position', [60, -32]);
  await phone.selectTab('2. Conditions');
  await form.enterTexts({
    'Field conditions and disturbances': 'Low flow. Both banks are grazed.',
  });
  await phone.selectTab('3. Indicators');
  await form.toggleCheckbox('Break in slope');
  await form.answerQuestion(/Position relative to the OHWM/, 'At (x)');
  await saveScreenshot(phone, 'delineation-high-water-mark');
  await phone.selectTab('4. More information');
  await form.answerQuestion('Is more information needed?', 'No');
  await phone.selectTab('5. Rationale');
  await form.enterTexts({
    'Rationale for the OHWM location':
      'The slope breaks at one height on both banks.',
  });
  await new PhotoField(phone, 'Photo log').takePhotos(POINT_PHOTO_COUNT);
  await phone.submitSurvey();
};
