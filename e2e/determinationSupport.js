import { expect } from '@playwright/test';
import { Determination } from './pages/Determination';
import { SpeciesField } from './pages/SpeciesField';

/** Fills a new determination, except its position, as a wetland with F3, A2, A3 and B10. */
export const fillWetlandPoint = async (phone, { lrr, soilMapUnit, herbs }) => {
  const determination = new Determination(phone);
  await phone.chooseOption('Landform', 'Swale');
  await determination.answerQuestion('Local relief', 'Concave');
  await phone.chooseOption('Land resource region (LRR)', lrr);
  await phone.enterText('Soil map unit name', soilMapUnit);
  await determination.answerQuestion(/^Are climate/, 'Yes');
  await determination.answerQuestion(/^Are normal/, 'Yes');

  await phone.selectTab('Vegetation');
  await new SpeciesField(phone).addSpecies('Herb', herbs);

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
  await determination.toggleCheckbox('B10 Drainage Patterns');
  await expect(determination.getConclusion()).toHaveText('Conclusion: Wetland');
};

/** Fills a draft made by "Add paired point", except its position, as upland. */
export const fillUplandPoint = async (phone, { herbs }) => {
  const determination = new Determination(phone);
  await expect(determination.getConclusion()).toHaveText(
    'Conclusion: Undetermined',
  );
  await phone.chooseOption('Landform', 'Terrace');
  await determination.answerQuestion('Local relief', 'Convex');
  await determination.answerQuestion(/^Are normal/, 'Yes');

  await phone.selectTab('Vegetation');
  await new SpeciesField(phone).addSpecies('Herb', herbs);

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
