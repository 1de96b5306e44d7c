import { act, screen, waitFor } from '@testing-library/react-native';
import { renderCaptureSurvey } from '../../../test/renderCaptureSurvey';
import { enterText, pressButton } from '../../../test/renderApp';

const RECEIVER_SETTINGS = { gnssSource: 'external', gnssDatum: 'NAD83(2011)' };

const openPanel = async settings => {
  const { device, listStored } = await renderCaptureSurvey(settings);
  await pressButton('Add point: Sample point');
  await screen.findByText('Finding position');
  return {
    device,
    emitReading: reading =>
      act(async () => device.location.emitReading(reading)),
    listPoints: () => listStored('point'),
  };
};

const typeCoordinates = async (lat, lon) => {
  await pressButton('Enter coordinates');
  await enterText('Latitude', lat);
  await enterText('Longitude', lon);
};

test('records a fix worse than 5 m after a warning', async () => {
  const { emitReading, listPoints } = await openPanel();
  await emitReading({ accuracyM: 7.4 });
  expect(screen.getByText(/^Accuracy is worse than 5 m/)).toBeOnTheScreen();

  await pressButton('Record point');

  expect(await listPoints()).toMatchObject([
    { accuracyM: 7.4, source: 'device' },
  ]);
});

test('shows the age of a fix that is 10 minutes old, and does not record it', async () => {
  const { emitReading } = await openPanel();

  await emitReading({ timestamp: Date.now() - 600000 });

  expect(screen.getByText(/This fix is 10 minutes old/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record point' })).toBeDisabled();
});

test('follows a receiver that drops out and returns without an accuracy', async () => {
  const { emitReading } = await openPanel(RECEIVER_SETTINGS);

  await emitReading({ isFromReceiver: true, accuracyM: 0.02 });
  expect(screen.getByText('±0.02')).toBeOnTheScreen();
  expect(screen.getByText('External receiver')).toBeOnTheScreen();

  await emitReading({ isFromReceiver: false, accuracyM: 4.8 });
  expect(screen.getByText(/receiver dropped out/)).toBeOnTheScreen();

  await emitReading({ isFromReceiver: true, accuracyM: null });
  expect(screen.getByText(/^Accuracy unknown/)).toBeOnTheScreen();
});

test("stores and shows the receiver's datum and every decimal", async () => {
  const { emitReading, listPoints } = await openPanel(RECEIVER_SETTINGS);
  const position = { lat: 38.50000001, lon: -121.40000001 };
  await emitReading({ ...position, isFromReceiver: true, accuracyM: 0.02 });

  await pressButton('Record point');

  expect(await listPoints()).toMatchObject([
    { ...position, datum: 'NAD83(2011)' },
  ]);
  expect(
    await screen.findByText('38.50000001, −121.40000001'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('±0.02 m · External receiver · NAD83(2011)'),
  ).toBeOnTheScreen();
});

test("averages 10 receiver fixes and skips the phone's", async () => {
  const { emitReading, listPoints } = await openPanel(RECEIVER_SETTINGS);
  const timestamp = Date.now();
  await emitReading({ lat: 38.0001, isFromReceiver: true, timestamp });
  await pressButton('Average 10 fixes');

  await emitReading({ lat: 39, timestamp: timestamp + 1 });
  for (let index = 2; index <= 10; index += 1) {
    await emitReading({
      lat: 38,
      isFromReceiver: true,
      timestamp: Date.now() + index,
    });
  }

  expect(await listPoints()).toMatchObject([{ lat: 38.00001, fixCount: 10 }]);
});

test('keeps typed coordinates, marked manual, when a fix arrives', async () => {
  const { emitReading, listPoints } = await openPanel();
  await typeCoordinates('38.5', '121°24\'00"W');

  await emitReading({ lat: 40 });
  await pressButton('Save point');
  await emitReading({ lat: 40 });

  expect(await listPoints()).toMatchObject([
    { lat: 38.5, lon: -121.4, source: 'manual' },
  ]);
});

test('saves longitude 121.4 in a California project only after a warning', async () => {
  const { listPoints } = await openPanel();
  await typeCoordinates('38.5', '121.4');

  await pressButton('Save point');
  expect(screen.getByText(/far from the project/)).toBeOnTheScreen();
  expect(await listPoints()).toEqual([]);

  await pressButton('Save anyway');
  expect(await listPoints()).toMatchObject([{ lon: 121.4 }]);
});

test('stops following the position when the panel closes', async () => {
  const { device, emitReading } = await openPanel();
  await emitReading();

  await pressButton('Record point');

  await waitFor(() => expect(device.location.subscribers.size).toBe(0));
});

test('restores a removed point with Undo', async () => {
  const { emitReading, listPoints } = await openPanel();
  await emitReading({ lat: 38.25 });
  await pressButton('Record point');
  await waitFor(() => expect(screen.queryByText('Record point')).toBeNull());
  await pressButton('Change point: Sample point');
  await pressButton('Remove point');

  await pressButton('Undo');

  expect(await listPoints()).toMatchObject([{ lat: 38.25 }]);
});
