import { act, screen } from '@testing-library/react-native';
import { HttpError } from '../../../test/fakeServer/httpAdapter';
import { addExif, HEIC_BYTES, JPEG_BYTES } from '../../../test/mediaFiles';
import { enterText, pressButton, pressByRole } from '../../../test/renderApp';
import { renderCaptureSurvey } from '../../../test/renderCaptureSurvey';

let device;
let server;
let listStored;

beforeEach(async () => {
  ({ device, server, listStored } = await renderCaptureSurvey());
});

const emitReading = () =>
  act(async () => device.location.emitReading({ lat: 38.25 }));

const addFromLibrary = (...contents) => {
  device.imagePicker.nextFiles = contents.map((content, index) => ({
    name: `IMG_${index + 1}.jpg`,
    content,
  }));
  return pressButton('Library: Site photos');
};

test('stores the time, position, caption and direction of a camera photo', async () => {
  await pressButton('Camera: Site photos');
  await emitReading();

  await pressButton('Take photo');
  await pressButton('Caption the last photo');
  await enterText('Caption', 'Kāneʻohe ≤5% <muck> & roots');
  await pressByRole('radio', 'SW');

  expect(await listStored('photo')).toMatchObject([
    {
      caption: 'Kāneʻohe ≤5% <muck> & roots',
      bearingDeg: 225,
      lat: 38.25,
      takenAt: expect.any(String),
    },
  ]);
});

test('positions a photo that was taken just before the first fix', async () => {
  await pressButton('Camera: Site photos');
  await pressButton('Take photo');

  await emitReading();

  expect(await listStored('photo')).toMatchObject([{ lat: 38.25 }]);
});

test('gives a library photo its own time and position', async () => {
  const exif = {
    time: '2026:06:23 09:15:00',
    offset: '-06:00',
    north: [40, 45, 0],
    west: [111, 54, 0],
    direction: 359.7,
  };

  await addFromLibrary(addExif(JPEG_BYTES, exif));

  expect(await listStored('photo')).toMatchObject([
    {
      takenAt: '2026-06-23T09:15:00-06:00',
      lat: 40.75,
      lon: -111.9,
      bearingDeg: 0,
    },
  ]);
});

test('gives no time or position to library photos with missing or zeroed EXIF', async () => {
  const zeroedExif = {
    time: '0000:00:00 00:00:00',
    north: [0, 0, 0],
    west: [0, 0, 0],
  };

  await addFromLibrary(JPEG_BYTES, addExif(JPEG_BYTES, zeroedExif));

  expect(await listStored('photo')).toMatchObject(
    Array(2).fill({ takenAt: null, lat: null, lon: null }),
  );
});

test('uploads HEIC bytes named .jpg as a JPEG', async () => {
  const uploadSpy = jest.spyOn(server.routes, 'POST /media');

  await addFromLibrary(HEIC_BYTES);

  await screen.findByText('Uploaded');
  const file = uploadSpy.mock.calls[0][0].body.get('file');
  expect(Buffer.from(await file.arrayBuffer())).toEqual(JPEG_BYTES);
});

test('names a file that is not an image, and adds the others', async () => {
  await addFromLibrary('text', JPEG_BYTES);

  expect(
    screen.getByText('IMG_1.jpg is not a JPEG, PNG or HEIC image.'),
  ).toBeOnTheScreen();
  expect(await listStored('photo')).toHaveLength(1);
});

test('stores no photo and says so when storage is full', async () => {
  await pressButton('Camera: Site photos');
  device.faults.isStorageFull = true;

  await pressButton('Take photo');

  expect(screen.getByText('Storage full, not saved')).toBeOnTheScreen();
  expect(await listStored('photo')).toEqual([]);
});

test('offers Open Settings when the camera is denied', async () => {
  device.permissions.deniedNames.add('camera');
  const openSettings = jest.spyOn(device.permissions, 'openSettings');
  await pressButton('Camera: Site photos');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('offers Open Settings when the library is denied', async () => {
  device.imagePicker.isDenied = true;

  await addFromLibrary();

  expect(
    screen.getByRole('button', { name: /Open Settings/ }),
  ).toBeOnTheScreen();
});

test('saves the order of reordered photos', async () => {
  await addFromLibrary(JPEG_BYTES, JPEG_BYTES);
  const [firstId, secondId] = (await listStored('survey'))[0].values.photos;

  await pressButton('Reorder');
  await pressButton('Move photo 2 up');

  expect((await listStored('survey'))[0].values.photos).toEqual([
    secondId,
    firstId,
  ]);
});

test('closes the viewer when its only photo is deleted', async () => {
  await addFromLibrary(JPEG_BYTES);
  await pressButton(/^Photo 1/);
  await pressButton('Edit photo');

  await pressButton('Delete');
  await pressButton('Delete photo');

  await screen.findByRole('button', { name: 'Camera: Site photos' });
  expect(await listStored('photo')).toEqual([]);
});

test('shows why an upload failed, and uploads after Retry', async () => {
  jest
    .spyOn(server.routes, 'POST /media')
    .mockRejectedValueOnce(new HttpError(422, 'This image is damaged.'));
  await addFromLibrary(JPEG_BYTES);

  await pressButton(/This image is damaged/);

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});
