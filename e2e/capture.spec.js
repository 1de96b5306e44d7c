import { addExif } from '../test/mediaFiles';
import {
  openDocuments,
  printPermit,
  startCaptureSurvey,
  uploadDocument,
} from './captureSupport';
import { expect, test } from './fixtures';
import { drawStroke } from './pages/drawStroke';
import { PhotoField } from './pages/PhotoField';

test('manual entry saves a point when location permission is denied', async ({
  org,
  openPhone,
}) => {
  const { phone, pointField, api } = await startCaptureSurvey(org, openPhone, {
    isLocationDenied: true,
  });

  await pointField.openPanel();
  await phone.enterText('Latitude', '38.5');
  await phone.enterText('Longitude', '−121.4');
  await pointField.confirmWith('Save point');

  await expect(phone.getByText('38.500000, −121.400000')).toBeVisible();
  await expect
    .poll(() => api.listRecords('point'))
    .toMatchObject([
      { lat: 38.5, lon: -121.4, source: 'manual', accuracyM: null },
    ]);
});

test('acceptance 9: a photo taken offline goes from pending to done on reconnection', async ({
  org,
  openPhone,
}) => {
  const { phone, project, photoField, api } = await startCaptureSurvey(
    org,
    openPhone,
    { isOffline: true },
  );
  await photoField.takePhotos();
  await phone.relaunch();
  await phone.openProject(project.name);
  await phone.openSurvey('PP-JM-01');
  await expect(photoField.card).toContainText('Upload pending');

  await phone.setConditions({ isOffline: false });

  await expect(photoField.card).toContainText('Uploaded');
  await expect
    .poll(() => api.listRecords('photo'))
    .toMatchObject([
      { lat: 38.412706, remotePath: expect.stringMatching(/\.jpg$/) },
    ]);

  await test.step('another member opens it, and again offline', async () => {
    const managerPhone = await openPhone(org.manager);
    for (const isOffline of [false, true]) {
      await managerPhone.setConditions({ isOffline });
      await managerPhone.relaunch();
      await managerPhone.openProject(project.name);
      await managerPhone.openSurvey('PP-JM-01');
      await new PhotoField(managerPhone, 'Site photos').openPhoto('Photo 1');
      await expect(
        managerPhone.getByRole('img', 'Photo 1 of 1'),
      ).toHaveJSProperty('naturalWidth', 1600);
    }
  });
});

test('a library photo is upright in the thumbnail and viewer for each EXIF orientation', async ({
  org,
  openPhone,
}) => {
  const { phone, photoField } = await startCaptureSurvey(org, openPhone, {
    isOffline: true,
  });
  const clip = { x: 0, y: 0, width: 80, height: 40 };
  const jpeg = await phone.page.screenshot({ type: 'jpeg', clip });
  const expectedWidths = [80, 80, 80, 80, 40, 40, 40, 40];

  await photoField.addFromLibrary(
    expectedWidths.map((_, index) => ({
      name: `${index}.jpg`,
      buffer: addExif(jpeg, { orientation: index + 1 }),
    })),
  );

  await expect
    .poll(() =>
      photoField.card
        .locator('img')
        .evaluateAll(images => images.map(image => image.naturalWidth)),
    )
    .toEqual(expectedWidths);
  await photoField.openPhoto('Photo 6');
  await expect(phone.getByRole('img', 'Photo 6 of 8')).toHaveJSProperty(
    'naturalWidth',
    40,
  );
});

test('the viewer changes photo on a swipe and zooms on a double tap', async ({
  org,
  openPhone,
}) => {
  const { phone, photoField } = await startCaptureSurvey(org, openPhone);
  await photoField.takePhotos(2);
  await photoField.openPhoto('Photo 1');
  const image = phone.getByRole('img', 'Photo 2 of 2');
  await expect(phone.getByRole('img', 'Photo 1 of 2')).toBeAttached();
  const { mouse } = phone.page;

  await mouse.move(300, 400);
  await mouse.down();
  await mouse.move(100, 400, { steps: 5 });
  await mouse.up();
  await expect(image).toBeAttached();
  await mouse.dblclick(200, 400);

  await expect.poll(async () => (await image.boundingBox()).width).toBe(1170);
});

test('a document that one member uploads opens offline for another', async ({
  org,
  openPhone,
  browser,
}) => {
  const { project } = await org.addProject();
  const managerPhone = await openPhone(org.manager);
  await openDocuments(managerPhone, project);
  await uploadDocument(managerPhone, {
    name: 'Permit #4 (100%).pdf',
    buffer: await printPermit(browser),
  });
  const api = await org.connectAs(org.manager);
  await expect
    .poll(() => api.listRecords('document'))
    .toMatchObject([{ remotePath: expect.any(String) }]);
  const phone = await openPhone(org.technician);
  await openDocuments(phone, project);

  await phone.pressButton('Download Permit #4 (100%).pdf');
  await expect(phone.getByText('Available offline')).toBeVisible();
  await phone.setConditions({ isOffline: true });
  await phone.relaunch();
  await openDocuments(phone, project);
  await phone.pressButton(/^Permit #4/);

  await expect(phone.getByText('Page 1 of 2')).toBeVisible();
});

test('a sketch and a signature sync as strokes', async ({ org, openPhone }) => {
  const { phone, api } = await startCaptureSurvey(org, openPhone);
  const diagonal = [
    [0.1, 0.1],
    [0.5, 0.5],
  ];
  await phone.selectTab('Drawings');

  await phone.pressButton('Add sketch: Site sketch');
  await phone.pressButton('Draw on screen');
  await drawStroke(phone, 'Sketch pad', diagonal);
  await drawStroke(phone, 'Sketch pad', [[0.8, 0.8]]);
  await phone.pressButton('Undo last line');
  await phone.pressButton('Done');
  await phone.pressButton('Sign: Inspector');
  await drawStroke(phone, 'Signature pad', diagonal);
  await phone.enterText('Title', 'Biologist');
  await phone.pressButton('Save signature');

  await expect(phone.getByText('Jordan Mendez · Biologist')).toBeVisible();
  await expect
    .poll(async () => (await api.listRecords('survey'))[0]?.values)
    .toMatchObject({
      sketch: {
        width: 900,
        height: 1200,
        strokes: [
          expect.arrayContaining([
            [90, 120],
            [450, 600],
          ]),
        ],
      },
      signature: {
        name: 'Jordan Mendez',
        title: 'Biologist',
        signedAt: expect.stringMatching(/-0[78]:00$/),
        strokes: [expect.any(Array)],
      },
    });
});
