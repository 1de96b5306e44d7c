import { seedSamples } from '../../dev/samples/seedSamples';
import { API_URL } from '../environment';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('sample projects', async ({ org, openPhone }) => {
  await seedSamples(API_URL, org);
  const phone = await openPhone(org.technician);
  await captureScreen(phone, 'sample-projects');
  await phone.openProject('Laguna Creek');
  await captureScreen(phone, 'sample-surveys');
  await phone.selectTab('Map');
  await captureScreen(phone, 'sample-map');
  await phone.selectTab('Surveys');
  await phone.openSurvey('SP-JM-05');
  for (const section of ['Site', 'Vegetation', 'Soil', 'Hydrology']) {
    await phone.selectTab(section);
    await captureScreen(phone, `sample-${section.toLowerCase()}`);
  }
});
