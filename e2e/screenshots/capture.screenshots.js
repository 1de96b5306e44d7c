import {
  openDocuments,
  printPermit,
  startCaptureSurvey,
  uploadDocument,
} from '../captureSupport';
import { expect, test } from '../fixtures';
import { drawStroke } from '../pages/drawStroke';
import { captureScreen } from './captureScreen';

/** Returns points of getPoint(fraction), for fractions from 0 to 1. */
const sampleCurve = (pointCount, getPoint) =>
  Array.from({ length: pointCount + 1 }, (_, index) =>
    getPoint(index / pointCount),
  );

const refuseUploads = phone =>
  phone.page.route('**/media', route =>
    route.fulfill({
      status: 422,
      json: { detail: 'This image is damaged and cannot be read.' },
    }),
  );

test.slow();

test('point field', async ({ org, openPhone }) => {
  const { phone, pointField } = await startCaptureSurvey(org, openPhone, {
    accuracyM: 7.4,
    isSearching: true,
  });
  await captureScreen(phone, 'capture-empty');
  await pointField.openPanel();
  await captureScreen(phone, 'gnss-searching');
  await phone.setConditions({ isSearching: false });
  await captureScreen(phone, 'gnss-poor');
  await phone.setConditions({ fixAgeSeconds: 600 });
  await captureScreen(phone, 'gnss-stale');
  await phone.setConditions({
    fixAgeSeconds: 1,
    isReceiverConnected: true,
    accuracyM: 0.02,
    lat: 38.412706118,
    lon: -121.384519427,
  });
  await phone.pressButton('Average 10 fixes');
  await captureScreen(phone, 'gnss-averaging');
  await pointField.confirmWith('Record 1 fix now');
  await captureScreen(phone, 'gnss-recorded');
  await phone.setConditions({ isLocationDenied: true });
  await phone.pressButton('Change point: Sample point');
  await phone.pressButton(/^Replace point/);
  await phone.enterText('Latitude', '38 30 00 N');
  await phone.enterText('Longitude', '121.4');
  await phone.pressButton('Save point');
  await captureScreen(phone, 'gnss-manual');
  await phone.pressButton('Save anyway');
  await expect(phone.getByRole('button', 'Undo')).toBeVisible();
  await captureScreen(phone, 'gnss-undo');
});

test('GNSS settings', async ({ org, openPhone }) => {
  const phone = await openPhone(org.technician);
  await phone.pressButton('Settings');
  await phone.pressButton(/^GNSS source/);
  await phone.getByRole('radio', /^External receiver/).click();
  await phone.chooseOption('Receiver datum', 'NAD83(2011)');
  await captureScreen(phone, 'gnss-settings');
  await phone.pressButton('Trimble');
  await captureScreen(phone, 'gnss-setup');
  await phone.pressButton('Done');
  await phone.pressButton('Check position');
  await captureScreen(phone, 'gnss-dropped');
});

test('photos', async ({ org, openPhone }) => {
  const { phone, photoField } = await startCaptureSurvey(org, openPhone, {
    isCameraDenied: true,
  });
  await photoField.openCamera();
  await captureScreen(phone, 'photo-camera-denied');
  await phone.pressButton('Close');
  await phone.setConditions({ isCameraDenied: false });
  await photoField.takePhotos();
  await expect(photoField.card).toContainText('Uploaded');
  await photoField.describePhoto(1, 'Channel below the culvert', 'NE');
  await refuseUploads(phone);
  await photoField.takePhotos();
  await expect(photoField.card).toContainText('Upload failed');
  await phone.setConditions({ isOffline: true, isPhotoLibraryDenied: true });
  await photoField.openCamera();
  await phone.pressButton('Take photo');
  await captureScreen(phone, 'photo-camera');
  await phone.pressButton('Done');
  await captureScreen(phone, 'photo-list');
  await photoField.openPhoto('Channel below the culvert');
  await captureScreen(phone, 'photo-viewer');
  await phone.pressButton('Edit photo');
  await captureScreen(phone, 'photo-details');
  await phone.pressButton('Done');
  await phone.pressButton('Close');
  await phone.pressButton('Reorder');
  await phone.pressButton('Library: Site photos');
  await captureScreen(phone, 'photo-reorder');
  await phone.submitSurvey();
  await phone.openSurvey('PP-JM-01');
  await captureScreen(phone, 'photo-read-only');
});

test('drawings', async ({ org, openPhone }) => {
  const { phone } = await startCaptureSurvey(org, openPhone);
  await phone.selectTab('Drawings');
  await phone.pressButton('Add sketch: Site sketch');
  await captureScreen(phone, 'drawing-menu');
  await phone.pressButton('Photograph a paper sketch');
  await phone.pressButton('Take photo');
  await expect(phone.getByText('Paper sketch')).toBeVisible();
  await captureScreen(phone, 'drawing-paper');
  await phone.pressButton('Remove: Site sketch');
  await phone.pressButton('Remove sketch');
  await phone.pressButton('Add sketch: Site sketch');
  await phone.pressButton('Draw on screen');
  for (const x of [0.35, 0.55]) {
    const bank = sampleCurve(16, t => [
      x + 0.15 * Math.sin(7 * t),
      0.1 + 0.8 * t,
    ]);
    await drawStroke(phone, 'Sketch pad', bank);
  }
  await captureScreen(phone, 'drawing-sketch');
  await phone.pressButton('Done');
  await phone.pressButton('Sign: Inspector');
  const loops = sampleCurve(40, t => [
    0.15 + 0.7 * t + 0.06 * Math.cos(28 * t),
    0.52 - (0.3 - 0.2 * t) * Math.sin(28 * t),
  ]);
  await drawStroke(phone, 'Signature pad', loops);
  await phone.enterText('Title', 'Senior biologist');
  await captureScreen(phone, 'drawing-signature');
  await phone.pressButton('Save signature');
  await phone.scrollTo(phone.getByText(/^Changing an answer/));
  await captureScreen(phone, 'drawing-form');
});

test('documents', async ({ org, openPhone, browser }) => {
  const { project } = await org.addProject();
  const buffer = await printPermit(browser);
  const managerPhone = await openPhone(org.manager);
  await openDocuments(managerPhone, project);
  await captureScreen(managerPhone, 'documents-empty');
  for (const name of [
    'Section 404 permit.pdf',
    'Health and safety plan for the north parcel, revision 3.pdf',
  ]) {
    await uploadDocument(managerPhone, { name, buffer });
  }
  const api = await org.connectAs(org.manager);
  await expect
    .poll(() => api.listRecords('document'))
    .toMatchObject(Array(2).fill({ remotePath: expect.any(String) }));

  const phone = await openPhone(org.admin);
  await openDocuments(phone, project);
  await phone.pressButton(/^Section 404/);
  await expect(phone.getByRole('img', 'Page 2')).toBeAttached();
  await captureScreen(phone, 'documents-pdf');
  await phone.pressButton('Back');
  await phone.setConditions({ isOffline: true });
  await uploadDocument(phone, { name: 'Access agreement.pdf', buffer });
  await uploadDocument(phone, { name: 'Key.docx', buffer: Buffer.from('PK') });
  await captureScreen(phone, 'documents-list');
  await phone.pressButton(/^Health/);
  await captureScreen(phone, 'documents-offline');
  await phone.page.route('**/media/**', route => route.abort());
  await phone.setConditions({ isOffline: false });
  await expect(phone.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen(phone, 'documents-error');
  await phone.page.route('**/media/**', () => {});
  await phone.pressButton('Retry');
  await captureScreen(phone, 'documents-downloading');
  await phone.pressButton('Back');
  await phone.pressButton('Menu for Section 404 permit.pdf');
  await captureScreen(phone, 'documents-menu');
});
