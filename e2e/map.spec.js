import { buildPoint, buildSurvey } from '../test/factories';
import {
  buildFeature,
  buildGeoJson,
  buildRectangle,
} from '../test/layerFixtures';
import { expect, test } from './fixtures';
import { PointField } from './pages/PointField';
import { LAYER_HOST, ProjectMap } from './pages/ProjectMap';

const POINT_TEMPLATE = {
  fields: [{ key: 'location', label: 'Location', type: 'point' }],
};
const MARSH_RING = buildRectangle(-121.4, 38.5, -121.399, 38.501);
const WETLANDS = buildGeoJson([
  buildFeature('Polygon', [MARSH_RING], { code: 'PEM1C' }),
]);

test('acceptance 8: a point typed with location denied shows on the map', async ({
  org,
  openPhone,
}) => {
  const { project, template } = await org.addProject({
    template: POINT_TEMPLATE,
  });
  const phone = await openPhone(org.technician);
  await phone.setConditions({ isLocationDenied: true });
  await phone.openProject(project.name);
  await phone.startSurvey(template.name);

  await new PointField(phone, 'Location').enterCoordinates('38.5', '−121.4');
  await phone.pressButton('Back');
  await phone.selectTab('Map');
  await new ProjectMap(phone).getMarker('SV-JM-01').click();

  await expect(phone.getByText('38.500000, −121.400000')).toBeVisible();
  await phone.pressButton('Open survey');
  await expect(phone.getByRole('heading', 'SV-JM-01')).toBeVisible();
});

test('acceptance 10: a valid layer URL is ready and an invalid one failed', async ({
  org,
  openPhone,
}) => {
  const { project } = await org.addProject();
  const map = new ProjectMap(await openPhone(org.technician));
  await map.serveLayers({
    '/Wetlands.geojson': WETLANDS,
    '/Parcels': '<html>Sign in</html>',
  });
  await map.openMap(project);
  await map.phone.pressButton('Layers');

  await map.importLink(`${LAYER_HOST}/Wetlands.geojson`);
  await map.importLink(`${LAYER_HOST}/Parcels`);

  await expect(map.getLayerCard('Wetlands')).toContainText('Ready1 feature');
  await expect(map.getLayerCard('Parcels')).toContainText(
    'FailedLayer could not be readIt is a web page',
  );
});

test('a layer reaches another member and then opens offline', async ({
  org,
  openPhone,
}) => {
  const { project } = await org.addProject();
  const managerMap = new ProjectMap(await openPhone(org.manager));
  await managerMap.openMap(project);
  await managerMap.phone.pressButton('Layers');
  await managerMap.importFile('Layer file', 'Wetlands.geojson', WETLANDS);
  const api = await org.connectAs(org.technician);
  await expect
    .poll(async () => (await api.listRecords('mapLayer'))[0]?.remotePath)
    .toBeTruthy();
  const phone = await openPhone(org.technician);
  const map = new ProjectMap(phone);
  await map.openMap(project);
  await expect(phone.getByText('Loading Wetlands…')).toBeHidden();

  await phone.setConditions({ isOffline: true });
  await phone.relaunch();
  await map.openMap(project);
  await expect(phone.getByText('Loading Wetlands…')).toBeHidden();
  await map.getSurface().click();

  await expect(phone.getByText('PEM1C')).toBeVisible();
});

test('gestures move and zoom the map', async ({ org, openPhone }) => {
  const { project, template } = await org.addProject({
    template: POINT_TEMPLATE,
  });
  const survey = buildSurvey({ project, template, author: org.technician });
  const point = buildPoint({ survey });
  await (
    await org.connectAs(org.technician)
  ).pushRecords([{ ...survey, values: { location: point.id } }, point]);
  const phone = await openPhone(org.technician, { hasTouch: true });
  const map = new ProjectMap(phone);
  await map.openMap(project);
  const scaleBar = phone.getByRole('img', /^Scale/);

  await test.step('a drag moves the drawn scene without drawing it again', async () => {
    const marker = await map.getMarker(survey.name).elementHandle();
    const start = await map.locateCenter(marker);
    await map.startDrag(0, 120);
    await expect
      .poll(async () => (await map.locateCenter(marker)).y - start.y)
      .toBeGreaterThan(90);
    await phone.page.mouse.up();
  });

  await test.step('a button zooms out', async () => {
    await expect(scaleBar).toHaveAccessibleName('Scale: 50 m');
    await phone.pressButton('Zoom out');
    await expect(scaleBar).toHaveAccessibleName('Scale: 100 m');
  });

  await test.step('a pinch zooms out', async () => {
    await map.pinchMap(400, 130);
    await expect(scaleBar).toHaveAccessibleName('Scale: 200 m');
  });

  await test.step('a double tap zooms in', async () => {
    await map.getSurface().dblclick();
    await expect(scaleBar).toHaveAccessibleName('Scale: 100 m');
  });
});

test('a flagged boundary gives its acreage once no edges cross', async ({
  org,
  openPhone,
}) => {
  const { project, template } = await org.addProject({
    libraryKeys: ['aquaticResource'],
  });
  const phone = await openPhone(org.technician);
  const map = new ProjectMap(phone);
  const [southwest, southeast, northeast, northwest] = MARSH_RING;
  await phone.openProject(project.name);
  await phone.startSurvey(template.name);
  await phone.pressButton('Flag an area');

  await map.placeFlagAt(southwest, 1.1);
  await map.placeFlagAt(southeast, 1.2);
  await map.placeFlagAt(northwest, 1.3);
  await map.placeFlagAt(northeast, 1.4);
  await expect(phone.getByText(/An edge crosses another/)).toBeVisible();
  await phone.pressButton('Undo');
  await phone.pressButton('Fit to flags');
  await phone.pressButton('Flag 3');
  await expect(phone.getByText('Move flag 3 to')).toBeVisible();
  await map.placeFlagAt(northeast, 1.5);
  await map.moveReceiver(northwest, 1.6);
  await phone.pressButton('Show my position');
  await phone.pressButton('Crosshair');
  await expect(phone.getByText('2.393 acres')).toBeVisible();

  await phone.relaunch();
  await phone.openProject(project.name);
  await expect(phone.getSurveyRow('AR-JM-01')).toContainText('2.393 acres');
});
