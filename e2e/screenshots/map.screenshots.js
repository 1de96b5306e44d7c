import { expect, test } from '../fixtures';
import { LAYER_HOST, ProjectMap } from '../pages/ProjectMap';
import { captureScreen } from './captureScreen';
import {
  addSiteProject,
  buildSiteImagery,
  MARSH_EDGE,
  SITE_LAYERS,
  toSitePosition,
} from './sampleSite';

const pressRepeatedly = async (phone, name, count) => {
  for (let index = 0; index < count; index += 1) {
    await phone.pressButton(name);
  }
};

test('empty map', async ({ org, openPhone }) => {
  const { project } = await org.addProject();
  const phone = await openPhone(org.technician);
  await new ProjectMap(phone).openMap(project);
  await captureScreen(phone, 'map-empty');
  await pressRepeatedly(phone, 'Zoom out', 2);
  await captureScreen(phone, 'map-nation');
  await phone.pressButton('Layers');
  await captureScreen(phone, 'layers-empty');
  await phone.pressButton('Import layer');
  await captureScreen(phone, 'layers-import');
});

test('map and layers', async ({ org, openPhone }) => {
  const { project } = await addSiteProject(org);
  const phone = await openPhone(org.technician);
  const map = new ProjectMap(phone);
  await map.serveLayers({ ...SITE_LAYERS, '/Soils.geojson': null });
  await map.openMap(project);
  await phone.pressButton('Layers');
  for (const path of [
    ...Object.keys(SITE_LAYERS),
    '/Parcels.geojson',
    '/Soils.geojson',
  ]) {
    await map.importLink(LAYER_HOST + path);
  }
  await captureScreen(phone, 'layers-list');
  await phone.pressButton('Cancel');
  await expect(map.getLayerCard('Soils')).toBeHidden();
  await phone.pressButton('Options for Study area');
  await captureScreen(phone, 'layers-menu');
  await phone.pressButton('Color and style');
  await phone.getByRole('radio', 'Outline only').click();
  await captureScreen(phone, 'layers-style');
  await phone.pressButton('Done');
  await phone.pressButton('Back');
  await map.getMarker('SP-05').click();
  await expect(phone.getByRole('button', 'Open survey')).toBeVisible();
  await captureScreen(phone, 'map-point');
  // The map fits itself again after captureScreen resizes the page.
  await expect(async () => {
    const { x, y } = await map.locateCenter(map.getMarker('SP-02'));
    await phone.page.mouse.click(x + 110, y - 20);
    await expect(phone.getByText('132-0150-028')).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
  await captureScreen(phone, 'map-feature');
  await phone.pressButton('Close attributes');
  await pressRepeatedly(phone, 'Zoom out', 8);
  await captureScreen(phone, 'map-region');
  await phone.pressButton('Layers');
  await map.importFile(
    'Site imagery',
    'Drone mosaic.mbtiles',
    await buildSiteImagery(phone.page),
  );
  await map.chooseLayerOption('Drone mosaic', 'Zoom to layer');
  await expect(map.getSurface().locator('img').first()).toBeAttached();
  await captureScreen(phone, 'map-imagery');

  const offlinePhone = await openPhone(org.manager);
  await offlinePhone.setConditions({ isOffline: true });
  await new ProjectMap(offlinePhone).openMap(project);
  await captureScreen(offlinePhone, 'map-layers-missing');
});

test('boundary', async ({ org, openPhone }) => {
  const { project, template } = await addSiteProject(org);
  const phone = await openPhone(org.technician);
  const map = new ProjectMap(phone);
  const placeFlag = ([eastM, northM], accuracyM) =>
    map.placeFlagAt(
      toSitePosition([eastM / 3 - 90, northM / 3 - 90]),
      accuracyM,
    );
  await phone.openProject(project.name);
  await phone.startSurvey(template.name);
  await captureScreen(phone, 'boundary-field-empty');
  await phone.pressButton('Flag an area');
  await captureScreen(phone, 'boundary-empty');
  for (const [index, offset] of MARSH_EDGE.slice(0, 9).entries()) {
    await placeFlag(offset, (11 + index) / 10);
  }
  await phone.pressButton('Fit to flags');
  await captureScreen(phone, 'boundary-flags');
  await placeFlag([70, 70], 3.4);
  await phone.pressButton('Flag 10');
  await expect(phone.getByText('Move flag 10 to')).toBeVisible();
  await captureScreen(phone, 'boundary-crossing');
  await placeFlag(MARSH_EDGE[9], 0.4);
  await phone.pressButton('Back');
  await captureScreen(phone, 'boundary-field');
  await phone.pressButton('Back');
  await phone.setConditions({ isLocationDenied: true });
  await phone.openSurvey('AR-01');
  await phone.pressButton('View on the map');
  await captureScreen(phone, 'boundary-read-only');
});
